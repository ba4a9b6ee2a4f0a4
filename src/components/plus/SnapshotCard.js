import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '../../domain/dates.js';
import { formatBytes } from '../../domain/files/size.js';
import { useTask } from '../../hooks/useTask';
import { deleteSnapshot, stageSnapshot } from '../../store/plus/cloudBackups';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { ButtonBar } from '../common/Screen';

export const SnapshotCard = ({ snapshot }) => {
  const navigation = useNavigation();
  const [restoreSnapshot, isRestoring] = useTask(async () => {
    if (await stageSnapshot(snapshot)) navigation.navigate('Restore');
  });
  const [removeSnapshot, isDeleting] = useTask(() => deleteSnapshot(snapshot));
  return (
    <Card>
      <Row>
        <Labelled
          title={snapshot.name}
          detail={`${formatInstant(snapshot.createdAt, 'MMM d, yyyy, h:mm a')} · ${formatBytes(snapshot.sizeBytes)}\n${snapshot.line}`}
        />
      </Row>
      <ButtonBar>
        <Button variant="danger" small label="Delete" busy={isDeleting} onPress={removeSnapshot} />
        <Button
          variant="outline"
          small
          label="Restore"
          busy={isRestoring}
          onPress={restoreSnapshot}
        />
      </ButtonBar>
    </Card>
  );
};
