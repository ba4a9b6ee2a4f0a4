import { LIMITS } from '../../domain/limits.js';
import { sidePrizes } from '../../domain/standings/prizes.js';
import { listOf } from '../../domain/text.js';
import { changeSettings, useSettings } from '../../store/settings';
import { Checkbox } from '../common/Checkbox';
import { Stepper } from '../common/Stepper';
import { TextField } from '../common/TextField';

/** The club's and the director's names, which are remembered for every certificate. */
export const CertificateNames = () => {
  const settings = useSettings();
  const bindSetting = (field) => ({
    value: settings[field],
    onChangeText: (text) => changeSettings({ [field]: text }),
    autoCapitalize: 'words',
  });
  return (
    <>
      <TextField label="Club name" maxLength={LIMITS.titleLength} {...bindSetting('clubName')} />
      <TextField
        label="Director’s name"
        maxLength={LIMITS.nameLength}
        {...bindSetting('directorName')}
      />
    </>
  );
};

export const CertificateChoices = ({ event, choices, updateChoices }) => {
  const prizes = sidePrizes(event).map(({ title }) => title);
  return (
    <>
      <Stepper
        label="Top places"
        hint="Everyone tied at a place gets one."
        error={choices.places >= 1 ? undefined : 'Enter 1 or more.'}
        min={1}
        max={event.players.length}
        value={choices.places}
        onChange={(places) => updateChoices({ places })}
      />
      {prizes.length > 0 && (
        <Checkbox
          label="Side prizes"
          hint={`${listOf(prizes, 3)}.`}
          value={choices.sidePrizes}
          onChange={(value) => updateChoices({ sidePrizes: value })}
        />
      )}
      <CertificateNames />
    </>
  );
};
