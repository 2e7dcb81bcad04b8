import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/date-field';
import type { DateFieldProps } from '@/components/date-field-props';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Menu } from '@/components/menu';
import { SwitchRow } from '@/components/switch-row';
import { SPACING } from '@/constants/theme';
import { getCaptureRange } from '@/core/project/capture-date';
import type { Project } from '@/core/project/schema';
import { useAlbums } from '@/hooks/use-albums';

import type { SearchScope } from './search-scope';

const LIBRARY_TITLE = 'All photos';

interface ScopeFieldsProps {
  readonly project: Project;
  readonly scope: SearchScope;
  onChange(scope: SearchScope): void;
}

/** From the project's earliest photo, or a year ago, until today. */
function getDefaultDays({ photos }: Project): SearchScope['days'] {
  const formatDay = (date: Date): string => format(date, 'yyyy-MM-dd');
  const earliestDay = getCaptureRange(photos)?.earliest.slice(0, 10);
  return [earliestDay ?? formatDay(subYears(new Date(), 1)), formatDay(new Date())];
}

function DateRow(props: DateFieldProps): ReactElement {
  return (
    <View style={styles.dateRow}>
      <ListRow label={props.label} accessory={<DateField {...props} />} />
    </View>
  );
}

export function ScopeFields({ project, scope, onChange }: ScopeFieldsProps): ReactElement {
  const albums = useAlbums() ?? [];
  const { days } = scope;
  const setDays = (nextDays: SearchScope['days']): void => onChange({ ...scope, days: nextDays });
  return (
    <ListGroup footer="Your photos stay on this device.">
      <Menu
        label="Albums"
        items={[null, ...albums].map((album) => ({
          label: album?.title ?? LIBRARY_TITLE,
          value: album?.assetCount.toLocaleString('en-US'),
          isSelected: album?.id === scope.album?.id,
          onPress: () => onChange({ ...scope, album }),
        }))}
        renderTrigger={(openMenu) => (
          <ListRow
            label="Look in"
            value={scope.album?.title ?? LIBRARY_TITLE}
            accessory="chevronDown"
            onPress={openMenu}
          />
        )}
      />
      <SwitchRow
        label="Only between two dates"
        value={days !== null}
        onChange={(isLimited) => setDays(isLimited ? getDefaultDays(project) : null)}
      />
      {days && <DateRow label="From" value={days[0]} onChange={(day) => setDays([day, days[1]])} />}
      {days && <DateRow label="To" value={days[1]} onChange={(day) => setDays([days[0], day])} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ dateRow: { paddingVertical: SPACING.xs } });
