import type { Tone } from '@gi/clinical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';

/** One item of a virtualised list, which has to bring its own margins. */
export function ListCard({ tone, children }: { tone?: Tone; children: ReactNode }) {
  return (
    <View style={styles.item}>
      <Card divided tone={tone}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: 14, paddingBottom: 8 } });
