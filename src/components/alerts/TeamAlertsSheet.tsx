import isEmpty from 'lodash/isEmpty';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { TEAM_ALERT_TYPES, type TeamAlertType } from '@/services/PushGateway';
import {
  getEnabledTypes,
  getTeamAlerts,
  resetTeamAlerts,
  saveTeamAlerts,
} from '@/store/alertChoices';
import { usePrefs } from '@/store/prefs';
import type { Team } from '@league/model';
import { DeliveryNotice } from './DeliveryNotice';

const TYPE_ROWS: Record<TeamAlertType, { icon: IconName; caption: string }> = {
  start: { icon: 'basketball-outline', caption: 'As a game tips off' },
  end: { icon: 'flag-outline', caption: 'When a game is over' },
  close: { icon: 'flame-outline', caption: 'A tight score in the last minutes' },
  injury: { icon: 'medkit-outline', caption: 'Changes to the injury report' },
  milestone: { icon: 'trophy-outline', caption: 'Career highs and big nights' },
};

export function TeamAlertsSheet({ team, onClose }: { team: Team; onClose(): void }): ReactNode {
  const prefs = usePrefs();
  const { isMuted, overrides } = getTeamAlerts(prefs, team.id);
  const enabledTypes = getEnabledTypes(prefs, team.id);

  return (
    <Sheet
      title={team.name}
      caption={isMuted || !isEmpty(overrides) ? 'Chosen for this team' : 'Same as in Settings'}
      action={{ label: 'Reset', onPress: () => resetTeamAlerts(team.id) }}
      onClose={onClose}
    >
      <View>
        <DeliveryNotice />
        <ToggleRow
          icon="notifications-outline"
          label="Alerts for this team"
          on={!isMuted}
          onChange={(isOn) => saveTeamAlerts(team.id, { isMuted: !isOn })}
        />
        {TEAM_ALERT_TYPES.map((type) => (
          <ToggleRow
            key={type}
            {...TYPE_ROWS[type]}
            label={ALERT_TYPE_NAMES[type]}
            disabled={isMuted}
            on={enabledTypes.includes(type)}
            onChange={(isOn) =>
              saveTeamAlerts(team.id, { overrides: { ...overrides, [type]: isOn } })
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
