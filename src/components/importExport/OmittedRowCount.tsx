import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { describeOmittedRow, type OmittedRow } from '@/domain/importExport/describeOmittedRow';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

import { CountRow, type CountRowProps } from './CountRow';

const PAGE_SIZE = 50;

interface OmittedRowCountProps extends Omit<CountRowProps, 'count' | 'onPress'> {
  rows: readonly OmittedRow[];
  explanation: string;
}

/** Counts rows that are not imported, and opens a sheet with the line and reason of each. */
export const OmittedRowCount = ({
  rows,
  explanation,
  ...rowProps
}: OmittedRowCountProps): ReactElement => {
  const formatter = useUnitFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const closeSheet = (): void => setIsSheetVisible(false);
  if (rows.length === 0) return <CountRow {...rowProps} count={0} />;

  return (
    <>
      <CountRow {...rowProps} count={rows.length} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        title={rowProps.title}
        subtitle={explanation}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
      >
        <ListGroup>
          {rows.slice(0, visibleCount).map((row) => (
            <ListRow
              key={row.lineNumber}
              title={`Line ${row.lineNumber}`}
              subtitle={describeOmittedRow(row, formatter)}
            />
          ))}
        </ListGroup>
        {rows.length > visibleCount ? (
          <Button
            label="Show more"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        ) : null}
      </Sheet>
    </>
  );
};
