import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Choice} from '../Choice/Choice';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Text} from '../Text/Text';
import {SheetColumns} from './SheetColumns';

export const EFFECTS = {
    created: {icon: 'plus', tone: 'success'},
    updated: {icon: 'pencil-outline', tone: 'warning'},
    unchanged: {icon: 'equal', tone: 'secondary'},
};

const OTHER_ENCODINGS = ['windows-1252', 'utf-16'];
const SHOWN_WARNINGS = 5;

const Warnings = ({warnings, action}) => {
    const {t} = useTranslation('missions');
    const lines = warnings.slice(0, SHOWN_WARNINGS).map(({row, message}) => `${t('sheet.row', {row})}: ${message}`);

    return <Notice tone="warning" title={t('sheet.warnings', {count: warnings.length})} text={lines.join('\n')} action={action} />;
};

/** What the preview says of the chosen file, with the choices that settle how it is read. */
export const SheetVerdict = ({sheet: {file, options, preview, problem, busy, recheck}}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const swap = {icon: 'swap-horizontal', label: t('sheet.swap'), onPress: () => recheck({swap: true})};
    const offerSwap = (list) => list.some(({code}) => code.startsWith('swapped')) && swap;

    return (
        <>
            {file && (
                <View style={sheet.inline}>
                    <Icon name="file-table-outline" />
                    <Text variant="strong" style={sheet.grow}>
                        {file.name}
                    </Text>
                </View>
            )}
            {busy && !preview && <Text tone="secondary">{t('sheet.reading')}</Text>}
            <Notice
                tone="danger"
                text={problem?.message}
                action={['offline', 'timeout'].includes(problem?.kind) && {label: t('common:retry'), onPress: recheck}}
            />
            {(problem?.code === 'sheetEncoding' || options?.encoding) && (
                <Choice
                    label={t('sheet.encoding')}
                    hint={t('sheet.encodingHint')}
                    options={OTHER_ENCODINGS.map((value) => ({value, label: t(`sheet.encodings.${value}`)}))}
                    value={options.encoding}
                    disabled={busy}
                    onChange={(encoding) => recheck({encoding})}
                />
            )}
            {preview?.sheets.length > 1 && (
                <Choice
                    label={t('sheet.sheet')}
                    options={preview.sheets.map((name) => ({value: name, label: name}))}
                    value={options.sheet}
                    disabled={busy}
                    onChange={(name) => recheck({sheet: name, columns: undefined})}
                />
            )}
            {preview && <SheetColumns key={`${file.name} ${options.sheet}`} preview={preview} onChange={(columns) => recheck({columns})} />}
            {preview?.warnings.length > 0 && <Warnings warnings={preview.warnings} action={offerSwap(preview.warnings)} />}
            {preview?.problems.length > 0 && (
                <Notice
                    tone="danger"
                    title={t('sheet.problems', {count: preview.problems.length})}
                    text={t('sheet.allOrNothing')}
                    action={offerSwap(preview.problems)}
                />
            )}
            {preview?.problems.length === 0 && (
                <Notice
                    tone="success"
                    title={t(preview.unchanged.length < preview.missions.length ? 'sheet.ready' : 'sheet.nothingNew')}
                    text={Object.keys(EFFECTS)
                        .filter((effect) => preview[effect].length > 0)
                        .map((effect) => t(`sheet.count.${effect}`, {count: preview[effect].length}))
                        .join(' · ')}
                />
            )}
        </>
    );
};
