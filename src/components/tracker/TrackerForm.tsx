import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { PlayerLabel } from '@/components/player/PlayerLabel';
import { withPremiumIf } from '@/components/premium/gate';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatTrackerName } from '@/format/tracker';
import { themedStyles } from '@/hooks/useTheme';
import { usePremium } from '@/store/entitlement';
import { findDuplicate, targetProblem, type Draft } from '@/store/trackerDraft';
import { isPremiumStat, useTrackers, type Tracker } from '@/store/trackers';
import { teamById } from '@league/teams';
import { STATS } from '@league/tracker/stats';
import { FormLayout } from './FormLayout';
import { TargetField } from './TargetField';

interface Props {
  draft: Draft;
  /** The tracker being edited, if any. */
  original: Tracker | undefined;
  onChange(draft: Draft): void;
  onChangePlayer(): void;
  /** Called only when `draft` is valid and is not a duplicate. */
  onSave(draft: Draft): void;
}

export function TrackerForm(props: Props): ReactNode {
  const { draft, original, onChange, onChangePlayer, onSave } = props;
  const styles = useStyles();
  const premium = usePremium();
  const [showErrors, setShowErrors] = useState(false);
  const { playerName, teamId } = draft.player;
  const targetError = targetProblem(draft);
  const duplicate = useTrackers(({ trackers }) => findDuplicate(draft, trackers, original));
  const duplicateError = duplicate && `You already track ${formatTrackerName(duplicate)}.`;

  function submit(): void {
    const error = targetError ?? duplicateError;
    setShowErrors(error !== undefined);
    if (error) AccessibilityInfo.announceForAccessibility(error);
    else onSave(draft);
  }

  const footer = (
    <>
      {showErrors && duplicateError && (
        <Text role="alert" tone="red">
          {duplicateError}
        </Text>
      )}
      <Button label="Save tracker" onPress={submit} />
    </>
  );

  return (
    <FormLayout footer={footer}>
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
            problem={showErrors ? targetError : undefined}
            onChange={(targetText) => onChange({ ...draft, targetText })}
            onSubmit={submit}
          />
        )}
      </View>
    </FormLayout>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  player: { padding: SPACE.gutter, borderRadius: RADIUS.card, backgroundColor: colours.card },
  target: { gap: SPACE.gutter },
}));
