import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/kit/Banner';
import { Text } from '@/components/kit/Text';
import { space, tones } from '@/constants/theme';
import { useFindingWords } from '@/hooks/useFindingWords';
import { Folded } from './Folded';

interface Props {
  notices: readonly Notice[];
  noStandard: readonly Category[];
  /** The claim's lines, by which a notice names those that it is about. */
  lines?: readonly { id: string }[];
}

/** What is worth knowing, and blocks nothing. */
export function NoticeList({ notices, noStandard, lines }: Props): ReactNode {
  const words = useFindingWords();
  return (
    <>
      {notices.length > 0 && (
        <Banner tone="info">
          <View style={styles.sentences}>
            <Folded items={notices} first={8}>
              {(notice, index) => (
                <Text key={index} variant="small" style={styles.sentence}>
                  {words.notice(notice, lines)}
                </Text>
              )}
            </Folded>
          </View>
        </Banner>
      )}
      {noStandard.length > 0 && <Banner tone="neutral" message={words.noStandard(noStandard)} />}
    </>
  );
}

const styles = StyleSheet.create({ sentences: { gap: space.sm }, sentence: { color: tones.info.text } });
