import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { space } from '@/constants/theme';
import { Header, type BackProps } from './Header';
import { contentStyle, Screen } from './Screen';

interface Props extends BackProps {
  title: string;
  trailing?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen of a few fields. A request's form has `RequestFormFrame`. */
export function FormFrame({ actions, children, ...header }: Props): ReactNode {
  return (
    <Screen header={<Header {...header} />} actions={actions}>
      <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { ...contentStyle, gap: space.lg } });
