import UserCheck01Icon from '@hugeicons/core-free-icons/UserCheck01Icon';
import { CodeForm } from '../components/CodeForm.js';
import { IconDisc } from '../components/marks.js';
import { SubPage } from '../components/SubPage.js';
import { memory } from '../memory.js';

const remember = ({ player }) =>
  memory.setState(({ checkedIn }) => ({ checkedIn: [...checkedIn, player] }));

export const CheckIn = ({ me }) => (
  <SubPage title="Check in">
    <CodeForm
      action="check-in"
      label="Check in"
      prepare={() => ({ player: me.key })}
      onSent={remember}
    >
      <div className="card">
        <div className="row">
          <IconDisc icon={UserCheck01Icon} color="teal" />
          <div className="grow">
            <h2>{me.name}</h2>
            <p className="caption">No. {me.number}</p>
          </div>
          <a className="button plain" href="#name">
            Not you?
          </a>
        </div>
      </div>
    </CodeForm>
  </SubPage>
);
