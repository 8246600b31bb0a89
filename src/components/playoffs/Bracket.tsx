import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TableTitle } from '@/components/ui/TableTitle';
import { SPACE } from '@/constants/theme';
import { buildBracketRounds } from '@/format/bracket';
import { formatConference } from '@/format/standings';
import { useConferenceOrder } from '@/hooks/useConferenceOrder';
import type { PlayoffsReply } from '@league/replies';
import { ConferenceBracket } from './ConferenceBracket';
import { SeriesCard } from './SeriesCard';

interface Props {
  reply: PlayoffsReply;
  onRefresh(): Promise<unknown>;
}

export function Bracket({ reply: { season, playIn, series }, onRefresh }: Props): ReactNode {
  const conferences = useConferenceOrder();
  const finals = series.find(({ round }) => round === 4);
  return (
    <ScreenScrollView gutter={0} onRefresh={onRefresh}>
      {finals && (
        <View style={styles.inset}>
          <TableTitle title="Finals" caption={season} />
          <View style={styles.finals}>
            <SeriesCard series={finals} />
          </View>
        </View>
      )}
      {conferences.map((conference) => (
        <View key={conference}>
          <View style={styles.inset}>
            <TableTitle title={formatConference(conference)} caption={season} />
          </View>
          <ConferenceBracket
            playIn={playIn.filter((entry) => entry.conference === conference)}
            rounds={buildBracketRounds(series, conference)}
          />
        </View>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.gutter },
  finals: { alignItems: 'center', paddingVertical: SPACE.gutter },
});
