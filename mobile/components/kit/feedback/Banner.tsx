import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner as PaperBanner } from 'react-native-paper';
import { radius, space, textGrowth, tones, unanimated, type Tone } from '@/constants/theme';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';

const icons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

type Props = ({ title: string; message?: string } | { title?: string; message: string }) & {
  tone: Tone;
  icon?: IconName;
  /** A button or a note, under the message. */
  children?: ReactNode;
};

/** Its title and message are announced as it appears. */
export function Banner({ tone, title, message, icon = icons[tone], children }: Props): ReactNode {
  const { fill, text: color } = tones[tone];
  return (
    <View style={[styles.frame, { backgroundColor: fill }]}>
      <PaperBanner
        visible
        elevation={0}
        theme={unanimated}
        maxFontSizeMultiplier={textGrowth.body}
        icon={() => (
          <View style={styles.icon}>
            <Icon name={icon} color={color} />
          </View>
        )}
        contentStyle={styles.content}
      >
        {title ? (
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {title && message ? '\n' : null}
        {message ? (
          <Text variant="small" style={{ color }}>
            {message}
          </Text>
        ) : null}
      </PaperBanner>
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

// Paper spaces a banner for the full width of a screen. The negative margins bring that in to a card's 12.
const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  content: { width: 'auto', alignSelf: 'stretch', margin: -space.xs, marginTop: -space.md },
  icon: { marginRight: -space.sm },
  below: {
    gap: space.xs,
    marginTop: -space.xs,
    paddingLeft: 40,
    paddingRight: space.md,
    paddingBottom: space.md,
  },
});
