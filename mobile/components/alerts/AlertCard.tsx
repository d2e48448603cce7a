import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tappable } from '@/components/ui/Tappable';
import { GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { switchAlert } from '@/store/alerts/alertActions';
import { alertTitle, describeMoment, type VehicleAlert } from '@/utils/alerts/alert';
import type { AlertStatus } from '@/utils/alerts/limit';
import { describeCriteria, describeYardScope } from '@/utils/search/criteria';

interface AlertCardProps {
  alert: VehicleAlert;
  status: AlertStatus;
  /** None of its yards is listed any more, so it can never match. */
  yardsGone: boolean;
  now: number;
  onRemove: () => void;
}

export function AlertCard({
  alert,
  status,
  yardsGone,
  now,
  onRemove,
}: AlertCardProps): ReactElement {
  const palette = usePalette();
  const { id, criteria } = alert;
  const title = alertTitle(alert);
  const on = status === 'on';
  const held = status === 'held';
  const scope = describeYardScope(criteria.yard_ids);
  const summary = alert.name === '' ? scope : `${describeCriteria(criteria)} · ${scope}`;
  const warning = yardsGone && 'Its yards are no longer listed. Tap to choose others.';
  const matched = describeMoment(alert.last_match_at, now);
  const lastMatch = matched === null ? 'No match yet' : `Last match ${matched}`;
  return (
    <SwipeRow onRemove={onRemove} testID={`alert-${id}`}>
      <Panel style={styles.card}>
        <View style={styles.top}>
          <Tappable
            aria-label={[title, held && 'Premium', summary, warning].filter(Boolean).join(', ')}
            accessibilityHint="Edits the alert"
            style={styles.words}
            onPress={() => router.push({ pathname: '/alert/[id]', params: { id } })}
          >
            <View style={styles.heading}>
              <AppText variant="cardTitle" style={styles.title}>
                {title}
              </AppText>
              {held && <Pill tone="caution" icon="lock-closed" label="Premium" />}
            </View>
            <AppText variant="note" color="inkMuted">
              {summary}
            </AppText>
            {warning && (
              <AppText variant="label" color="cautionText">
                {warning}
              </AppText>
            )}
          </Tappable>
          <GlyphButton
            icon="trash-outline"
            color="inkMuted"
            label={`Remove ${title}`}
            onPress={onRemove}
          />
        </View>
        <SwitchRow
          label={on ? 'On' : 'Off'}
          detail={lastMatch}
          aria-label={`${title}. ${lastMatch}`}
          value={on}
          onChange={(enabled) => void switchAlert(id, enabled)}
          style={[styles.switch, { borderTopColor: palette.hairline }]}
        />
      </Panel>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP.xs },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  title: { flexShrink: 1 },
  switch: { borderTopWidth: 1, paddingTop: GAP.sm },
});
