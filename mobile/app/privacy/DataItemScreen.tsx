import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { INVENTORY } from '@wildfire-map/core/privacy/inventory';
import { USAGE_EVENTS } from '@wildfire-map/core/privacy/report';
import { useTranslation } from 'react-i18next';
import { Verbatim } from '@/components/privacy/Verbatim';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroups, type SettingsGroup } from '@/components/ui/SettingsGroups';
import { Text } from '@/components/ui/Text';
import { useStoredItems } from '@/hooks/useStoredItems';
import type { RootRoutes } from '../routes';

/** One item of the inventory, with what the phone holds of it. */
export function DataItemScreen({ route }: NativeStackScreenProps<RootRoutes, 'DataItem'>) {
  const { t } = useTranslation();
  const stored = useStoredItems();
  const { name } = route.params;
  const item = INVENTORY.find((candidate) => candidate.name === name)!;

  const facts: SettingsGroup = {
    rows: [
      { kind: 'info', label: t('privacy.facts.category'), value: t(`privacy.categories.${item.category}`) },
      { kind: 'info', label: t('privacy.facts.purpose'), value: t(`privacy.purposes.${item.purpose}`) },
      { kind: 'info', label: t('privacy.facts.destination'), value: t(`privacy.destinations.${item.destination}`) },
      { kind: 'info', label: t('privacy.facts.lifetime'), value: t(`privacy.lifetimes.${item.lifetime}`) },
    ],
  };
  const events: SettingsGroup = {
    title: t('privacy.facts.events'),
    rows: USAGE_EVENTS.map((event) => ({ kind: 'info', label: t(`privacy.events.${event}`) })),
  };

  return (
    <Screen>
      <Text role="heading" variant="heading">
        {t(`privacy.items.${name}.title`)}
      </Text>
      <Text>{t(`privacy.items.${name}.about`)}</Text>
      <SettingsGroups groups={name === 'usage' ? [facts, events] : [facts]} />
      <Group title={t('privacy.facts.fields')}>
        <Verbatim value={item.fields.join(', ')} />
      </Group>
      {item.routes && (
        <Group title={t('privacy.facts.routes')}>
          {item.routes.map((request) => (
            <Verbatim key={request} value={request} />
          ))}
        </Group>
      )}
      {item.storageKey && stored !== 'loading' && (
        <Group title={t('privacy.facts.stored')}>
          <Verbatim
            value={
              stored === 'unreadable' ? t('privacy.size.unknown') : (stored[name]?.value ?? t('privacy.size.none'))
            }
          />
        </Group>
      )}
    </Screen>
  );
}
