import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SEASON_ICON_PROPS } from '../events/SeasonCard';

export const SeasonMissing = () => {
  const navigation = useNavigation();
  return (
    <Screen title="Season">
      <EmptyState
        {...SEASON_ICON_PROPS}
        title="Can’t open this season"
        text="It isn’t on this device."
      >
        <Button
          label="Go to your seasons"
          onPress={() => navigation.popTo('Home', { screen: 'Seasons' })}
        />
      </EmptyState>
    </Screen>
  );
};
