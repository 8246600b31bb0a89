import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsFavourite } from '@/store/favourites';
import { ONLY_BEFORE_THE_TIP, orderSchema, type Control } from '@dev/control/protocol';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { sendOrder } from './controlClient';
import { takesOrders } from './nextGames';

const LABELS: Record<Control, string> = {
  tip: 'Tip off',
  end: 'End the game',
  close: 'Close and late',
  milestone: 'Milestone',
  injury: 'Injury',
  postpone: 'Postpone',
};

function isOffered(control: Control, game: Game): boolean {
  return isInPlay(game) ? !ONLY_BEFORE_THE_TIP.includes(control) : takesOrders(game);
}

export function GameControls({ game, onUse }: { game: Game; onUse(): void }): ReactNode {
  const [outcome, setOutcome] = useState<string>();
  const side = useIsFavourite(game.awayTeamId) ? 'away' : 'home';

  async function give(control: Control): Promise<void> {
    onUse();
    setOutcome(await sendOrder({ id: game.id, control, side }));
  }

  return (
    <>
      <View role="group" aria-label="Make it happen now" style={styles.grid}>
        {orderSchema.shape.control.options.map((control) => (
          <View key={control} style={styles.cell}>
            <Button
              variant="secondary"
              label={LABELS[control]}
              disabled={!isOffered(control, game)}
              onPress={() => give(control)}
            />
          </View>
        ))}
      </View>
      <Notice
        icon="flash-outline"
        message={outcome ?? 'Follow a team, then press the buttons in order.'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 140 },
});
