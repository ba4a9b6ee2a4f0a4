import { checkedContents } from './contents.js';
import { FORMAT_VERSION, migrate } from './migrations.js';

/** The app's own records are trusted as they are, unless an older version wrote them. */
export const upgradeStored = (contents, version) =>
  version === FORMAT_VERSION ? contents : checkedContents(migrate(contents, version));
