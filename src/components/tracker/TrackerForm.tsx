import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { withPremiumIf } from '@/components/premium/gate';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Touchable } from '@/components/ui/Touchable';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { usePremium } from '@/store/entitlement';
import { targetProblem, type Draft } from '@/store/trackerDraft';
import { isPremiumStat } from '@/store/trackers';
import { teamById } from '@league/teams';
import { STATS } from '@league/tracker/stats';
import { PlayerLabel } from './PlayerLabel';
import { TargetField } from './TargetField';

interface Props {
  draft: Draft;
  onChange(draft: Draft): void;
  onChangePlayer(): void;
  /** Called only when the draft has no problem. */
  onSave(draft: Draft): void;
}

export function TrackerForm({ draft, onChange, onChangePlayer, onSave }: Props): ReactNode {
  const styles = useStyles();
  const premium = usePremium();
  const scrollProps = useScrollProps({ gutter: SPACE.form, gap: SPACE.section });
  const [submitted, setSubmitted] = useState(false);
  const { playerName, teamId } = draft.player;
  const problem = targetProblem(draft);

  function submit(): void {
    setSubmitted(true);
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
    else onSave(draft);
  }

  return (
    <ScrollView {...scrollProps}>
      <Touchable
        aria-label={`${playerName}, change player`}
        onPress={onChangePlayer}
        style={styles.player}
      >
        <PlayerLabel
          name={playerName}
          teamId={teamId}
          caption={teamById(teamId)?.name}
          trailing={
            <Text weight={600} tone="orange" maxFontSizeMultiplier={1.5}>
              Change
            </Text>
          }
        />
      </Touchable>

      <ChipGroup role="radiogroup" label="Stat">
        {STATS.map((stat) => {
          const selected = stat === draft.stat;
          const locked = !premium && isPremiumStat(stat);
          return (
            <Chip
              key={stat}
              role="radio"
              label={stat}
              spokenLabel={locked ? `${stat}, needs Premium` : stat}
              selected={selected}
              leading={
                locked && <Icon name="lock-closed" size={14} tone={selected ? 'page' : 'idle'} />
              }
              onPress={() =>
                withPremiumIf(isPremiumStat(stat) ? 'premiumStat' : undefined, () =>
                  onChange({ ...draft, stat }),
                )
              }
            />
          );
        })}
      </ChipGroup>

      <View style={styles.target}>
        <ToggleRow
          label="Set a target"
          caption={premium ? 'See live progress, then Hit or Missed' : 'Needs Premium'}
          on={draft.isProp}
          onChange={(isProp) =>
            withPremiumIf(isProp ? 'target' : undefined, () => onChange({ ...draft, isProp }))
          }
        />
        {draft.isProp && (
          <TargetField
            text={draft.targetText}
            problem={submitted ? problem : undefined}
            onChange={(targetText) => onChange({ ...draft, targetText })}
            onSubmit={submit}
          />
        )}
      </View>

      <Button label="Save tracker" onPress={submit} />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  player: { padding: SPACE.gutter, borderRadius: RADIUS.card, backgroundColor: colours.card },
  target: { gap: SPACE.gutter },
}));
