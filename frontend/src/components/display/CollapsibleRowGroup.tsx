import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../base/Button';
import { RowGroup } from '../base/ContentCard';

const COLLAPSED_ROW_COUNT = 4;

/** A `RowGroup` that shows its first rows until the user asks for all. */
export function CollapsibleRowGroup({ children: rows }: { children: ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the room of one row.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <RowGroup>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="ghost"
          label={t('common.button.showAll', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
