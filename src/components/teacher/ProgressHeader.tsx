import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProgressColumns } from '../../hooks/teacher/useProgressColumns';
import type { StudentSort } from '../../utils/teacher/sortStudents';
import { Row } from '../layout/Row';
import { SortHeader } from './SortHeader';
import { TableRow } from './TableRow';

interface ProgressHeaderProps {
  sort: StudentSort;
  onSort: (sort: StudentSort) => void;
}

export function ProgressHeader(sortProps: ProgressHeaderProps): ReactElement {
  const { columns, cellStyle } = useProgressColumns();
  return (
    <TableRow isFirst>
      <Row gap={0}>
        <SortHeader {...sortProps} column="name" style={styles.name} />
        {columns.map(column => (
          <SortHeader
            key={column}
            {...sortProps}
            column={column}
            style={cellStyle}
          />
        ))}
      </Row>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
