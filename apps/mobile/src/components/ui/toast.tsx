import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, radius, space, type Tone } from '@/theme';
import { Button } from './button';
import { Icon } from './icon';
import { TONE_ICONS } from './notice';
import type { Action } from './states';
import { Text } from './text';

interface ToastProps {
  message: string;
  tone: Tone | 'muted';
  action?: Action;
}

const show =
  (tone: ToastProps['tone']) =>
  (message: string, action?: Action): void => {
    const props: ToastProps = { message, tone, action };
    Toast.show({ type: 'note', props, visibilityTime: action || tone === 'danger' ? 6000 : 3000 });
    AccessibilityInfo.announceForAccessibility(message);
  };

/** A passing line about something that has happened, with at most one action, such as Undo. */
export const toast = {
  info: show('muted'),
  success: show('good'),
  error: show('danger'),
  record: show('gold'),
};

const CONFIG: ToastConfig = {
  note: ({ props, isVisible }) => isVisible && <Note {...props} />,
  // The library draws this type, empty, until the first toast.
  success: () => null,
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + space.sm} />;
}

function Note({ message, tone, action }: ToastProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.note}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          size="small"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 24px #00000029',
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { marginRight: -space.md },
}));
