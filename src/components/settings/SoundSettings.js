import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon';
import { useTask } from '../../hooks/useTask';
import { playTone } from '../../service/sound';
import { changeSettings, useSettings } from '../../store/settings';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { Grid } from '../common/Layout';

const TEST_TONES = [
  { mark: 600, label: '10 minutes' },
  { mark: 300, label: '5 minutes' },
  { mark: 60, label: '1 minute' },
  { mark: 0, label: 'Time' },
];

export const SoundSettings = () => {
  const sound = useSettings((settings) => settings.sound);
  const [testTone] = useTask(playTone);
  return (
    <>
      <Checkbox
        label="Sound the clock’s warnings"
        hint="Tap a warning below to hear it."
        value={sound}
        onChange={(value) => changeSettings({ sound: value })}
      />
      <Grid minWidth={135} most={2} gap="sm">
        {TEST_TONES.map(({ mark, label }) => (
          <Button
            key={mark}
            variant="outline"
            small
            icon={VolumeHighIcon}
            label={label}
            onPress={() => testTone(mark)}
          />
        ))}
      </Grid>
    </>
  );
};
