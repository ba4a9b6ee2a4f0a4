import { saveNow } from '../../store/saving';
import { putOffUpdate, useUpdate } from '../../store/upkeep';
import { Notice } from '../common/Notice';

export const UpdateNotice = () => {
  const install = useUpdate((update) => update.install);
  if (!install) return null;

  async function saveAndInstall() {
    if (await saveNow()) install();
  }

  return (
    <Notice
      title="A new version is ready"
      text="Updating reloads Windrose. Your events stay as they are."
      action={{ label: 'Update now', run: saveAndInstall }}
      onDismiss={putOffUpdate}
    />
  );
};
