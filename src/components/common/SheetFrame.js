import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { OUTLINE, radius, space, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { ContentWidth, Row, Stack } from './Layout';
import { Heading } from './Text';

const DIALOG_WIDTH = 540;

export const SheetFrame = ({ title, onClose, footer, isCovered, children }) => {
  const styles = useStyles();
  const { wide, width } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <View style={[styles.sheet, wide && styles.dialog]}>
          <Row style={styles.header}>
            <Heading grow>{title}</Heading>
            <IconButton icon={Cancel01Icon} label="Close" onPress={onClose} />
          </Row>
          <ContentWidth value={(wide ? DIALOG_WIDTH : width) - space.lg * 2}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            <Stack gap="sm" style={[styles.footer, !wide && { marginBottom: insets.bottom }]}>
              {footer}
            </Stack>
          </ContentWidth>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles((theme) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: theme.ground,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    width: DIALOG_WIDTH,
    marginBottom: space.xl,
    borderRadius: radius.card,
    borderWidth: OUTLINE,
    borderColor: theme.outline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  body: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
}));
