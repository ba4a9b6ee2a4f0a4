import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import Tv01Icon from '@hugeicons/core-free-icons/Tv01Icon';
import { formatDay } from '../../src/domain/dates.js';
import { Headline, stageOf } from '../components/Headline.js';
import { Icon, IconDisc, Logo } from '../components/marks.js';
import { FindMe, MyPlace } from '../components/MyPlace.js';
import { ConnectionNotice } from '../components/Notice.js';
import { Standings } from '../components/Standings.js';
import { Title } from '../components/SubPage.js';

export const Home = ({ live, me, wide }) => (
  <main className="page home">
    <header className="row">
      <Logo />
      <div className="grow">
        <Title>{live.name}</Title>
        <p className="caption">{formatDay(live.date)}</p>
      </div>
      {wide && (
        <a className="button outline" href="#">
          <Icon icon={Tv01Icon} />
          Board view
        </a>
      )}
    </header>
    <div className="stack">
      <ConnectionNotice />
      <section className="hero">
        <h2>{stageOf(live)}</h2>
        <Headline live={live} />
      </section>
      {live.message && (
        <p className="message row" role="status">
          <IconDisc icon={Megaphone01Icon} color="red" />
          {live.message}
        </p>
      )}
      {me ? <MyPlace live={live} me={me} /> : <FindMe />}
    </div>
    <Standings live={live} me={me} />
  </main>
);
