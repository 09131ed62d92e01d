import type { TimelineEntry } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatCents } from '@/utils/money';

function describeStateChange({ state, driverFirstName }: TimelineEntry, isFirst: boolean): string {
  if (state === 'requested' && isFirst) return i18n.t('support:timeline.confirmed');
  return i18n.t(`support:timeline.states.${state}`, { driver: driverFirstName ?? '' });
}

function getFieldLabel(name: string): string {
  const labels: Record<string, string> = i18n.t('support:timeline.fields', { returnObjects: true });
  return labels[name] ?? name;
}

/** `isFirst` tells the order's confirmation from a later return to `requested`. */
export function describeTimelineEntry(entry: TimelineEntry, isFirst: boolean): string {
  if (entry.kind === 'state_changed') return describeStateChange(entry, isFirst);
  return i18n.t(`support:timeline.kinds.${entry.kind}`, {
    driver: entry.driverFirstName ?? '',
    incident: entry.incidentKind ? i18n.t(`support:incident.kinds.${entry.incidentKind}`) : '',
    fields: entry.changedFields?.map(getFieldLabel).join(', ') ?? '',
    total: formatCents(entry.totalCents),
  });
}

export function describeActor({ actorName, actorRole }: TimelineEntry): string {
  if (actorRole === null) return i18n.t('support:timeline.automatic');
  return [actorName, i18n.t(`roles.${actorRole}`)].filter(Boolean).join(' · ');
}
