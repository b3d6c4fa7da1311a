import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/kit/feedback/Banner';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { Text } from '@/components/kit/text/Text';
import { LanguagePills } from '@/components/profile/LanguagePills';
import { Mark } from '@/components/sign-in/Mark';
import { ServerSetting } from '@/components/sign-in/ServerSetting';
import { CodeStep, EmailStep, PasswordStep } from '@/components/sign-in/steps';
import { brandGradient, colors, radius, shadows, sizes, space } from '@/constants/theme';
import { useSession } from '@/contexts/session';
import { useI18n } from '@/hooks/wording/useI18n';
import { useSignInForm } from '@/hooks/account/useSignInForm';
import { serverAddressIsEditable } from '@/services/server-address';

const headings = {
  password: { title: 'common.appName', intro: 'signIn.tagline' },
  code: { title: 'signIn.codeTitle', intro: 'signIn.codeIntro' },
  reset: { title: 'signIn.resetTitle', intro: 'signIn.resetIntro' },
} as const;

export default function SignInScreen(): ReactNode {
  const { t, describeError } = useI18n();
  const { expired } = useSession();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const form = useSignInForm();
  const { title, intro } = headings[form.method];
  const codeNews = form.noNewCode ? 'signIn.noNewCode' : 'signIn.codeSent';
  const Step = form.method === 'password' ? PasswordStep : form.sentTo ? CodeStep : EmailStep;

  return (
    <LinearGradient colors={brandGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.fill}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <FieldScrollView
          ref={scroller}
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.centre, { paddingBottom: insets.bottom + space.gutter }]}
        >
          <View style={styles.card}>
            <View style={styles.heading}>
              <View style={styles.disc}>
                <Mark size={40} />
              </View>
              <Text role="heading" variant="listTitle" style={styles.centred}>
                {t(title)}
              </Text>
              <Text variant="small" color="secondary" style={styles.centred}>
                {form.sentTo ? t(codeNews, { email: form.sentTo }) : t(intro)}
              </Text>
            </View>
            {form.failure ? (
              // With the keyboard open or large text, it may appear above what is in view.
              <View onLayout={({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y })}>
                <Banner tone="error" message={describeError(form.failure)} />
              </View>
            ) : (
              expired && <Banner tone="info" message={t('problems.unauthenticated')} />
            )}
            <Step form={form} />
            <View style={styles.settings}>
              <LanguagePills />
              {serverAddressIsEditable && <ServerSetting />}
            </View>
          </View>
        </FieldScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: space.lg,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  heading: { alignItems: 'center', gap: space.xs },
  disc: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
  settings: {
    alignItems: 'center',
    marginTop: -space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
