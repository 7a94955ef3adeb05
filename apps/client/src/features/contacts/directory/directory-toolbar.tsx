import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '#ui/chip.tsx';
import { Menu } from '#ui/menu.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { DIRECTORY_VIEWS, type DirectoryFilter, PEOPLE_SCOPES } from './use-directory.ts';

interface DirectoryToolbarProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

export function DirectoryToolbar({ filter, onChange }: DirectoryToolbarProps): ReactNode {
  const styles = useStyles();
  const setScope = (scope: DirectoryFilter['scope']): void => onChange({ ...filter, scope });

  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label={t('view')}
        options={DIRECTORY_VIEWS.map((value) => ({ value, label: t(value) }))}
        value={filter.view}
        onChange={(view) => onChange({ ...filter, view })}
      />
      <Row gap={8} style={styles.filters}>
        <Column isFlexible>
          <SearchField
            label={t('filter')}
            clearButtonMode="while-editing"
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </Column>
        {filter.view === 'people' && (
          <Menu
            label={t('show')}
            items={PEOPLE_SCOPES.map((scope) => ({
              label: t(scope),
              isChecked: scope === filter.scope,
              onSelect: () => setScope(scope),
            }))}
            renderTrigger={(trigger) => (
              <Chip
                {...trigger}
                label={t(filter.scope)}
                onClear={filter.scope === 'everyone' ? undefined : () => setScope('everyone')}
              />
            )}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  toolbar: {
    flexDirection: isPhone ? 'column' : 'row',
    alignItems: isPhone ? 'stretch' : 'center',
    gap: isPhone ? 8 : 12,
    marginBottom: isPhone ? 0 : 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  filters: isPhone ? {} : { flex: 1, maxWidth: 480 },
}));
