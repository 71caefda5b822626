import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SHEET_COLUMNS} from '../../../rules/sheetColumns';
import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import {Select} from '../Select/Select';

const HEADER_PROBLEMS = ['missingColumn', 'repeatedColumn'];

/** The import's `columns` option, with one position given to `chosen`, which no other keeps. */
const listWith = (columns, position, chosen) => {
    const names = [];

    for (const each of columns) {
        names[each.position] = each.column === chosen ? '' : each.column;
    }
    names[position] = chosen;

    return names.join(',');
};

/** Lets the user say which column is which. It stays folded away while the headings say enough. */
export const SheetColumns = ({preview: {columns, ignoredColumns, problems}, onChange}) => {
    const {t} = useTranslation('missions');
    const [opened, setOpened] = useState(false);
    const options = [{value: '', label: t('sheet.leaveOut')}, ...SHEET_COLUMNS.map((value) => ({value, label: t(`sheet.columns.${value}`)}))];
    const open = {icon: 'table-column', label: t('sheet.assign'), onPress: () => setOpened(true)};

    const choose = (position, chosen) => {
        setOpened(true);
        onChange(listWith(columns, position, chosen));
    };

    if (opened || problems.some(({code}) => HEADER_PROBLEMS.includes(code))) {
        return columns.map(({position, heading, example, column}) => (
            <Select
                key={position}
                label={t('sheet.holds', {heading})}
                hint={example && t('sheet.example', {example})}
                options={options}
                value={column ?? ''}
                onChange={(chosen) => choose(position, chosen)}
            />
        ));
    }
    if (ignoredColumns.length > 0) {
        return <Notice tone="warning" text={t('sheet.ignored', {columns: ignoredColumns.join(', ')})} action={open} />;
    }

    return columns.length > 0 && <Button variant="quiet" {...open} />;
};
