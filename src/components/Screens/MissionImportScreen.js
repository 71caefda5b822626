import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useEventMissions} from '../Missions/useEventMissions';
import {useFormat} from '../../hooks/useFormat';
import {useSheetExport, useSheetImport} from '../Missions/useMissionSheets';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Heading} from '../Heading/Heading';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Swatch} from '../Swatch/Swatch';
import {Text} from '../Text/Text';

const EFFECTS = {created: {icon: 'plus', tone: 'success'}, updated: {icon: 'pencil-outline', tone: 'warning'}, unchanged: {icon: 'equal', tone: 'secondary'}};
const DOWNLOADS = {template: 'file-table-outline', export: 'table-arrow-down', results: 'trophy-outline'};
const OTHER_ENCODINGS = ['windows-1252', 'utf-16'];

const Downloads = ({event}) => {
    const {t} = useTranslation('missions');
    const {save, busy} = useSheetExport(event);

    return (
        <>
            <Heading text={t('sheet.downloads')} />
            {Object.entries(DOWNLOADS).map(([kind, icon]) => (
                <Row
                    key={kind}
                    icon={icon}
                    title={t(`sheet.${kind}.title`)}
                    detail={t(`sheet.${kind}.detail`)}
                    right={<Icon name="download" />}
                    disabled={busy}
                    onPress={() => save(kind)}
                />
            ))}
        </>
    );
};

const Verdict = ({sheet: {file, options, preview, problem, busy, recheck}}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();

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
                    onChange={(name) => recheck({sheet: name})}
                />
            )}
            {preview?.ignoredColumns.length > 0 && <Notice tone="warning" text={t('sheet.ignored', {columns: preview.ignoredColumns.join(', ')})} />}
            {preview?.problems.length > 0 && (
                <Notice tone="danger" title={t('sheet.problems', {count: preview.problems.length})} text={t('sheet.allOrNothing')} />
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

export const MissionImportScreen = ({navigation, route}) => {
    const {event, factionsById} = useEventMissions(route.params.eventId);
    const {t} = useTranslation('missions');
    const {sheet: look} = useTheme();
    const toast = useToast();
    const format = useFormat();
    const sheet = useSheetImport(event.id);
    const {file, preview, busy, pick} = sheet;

    const effects = useMemo(() => new Map(Object.keys(EFFECTS).flatMap((effect) => (preview?.[effect] ?? []).map((number) => [number, effect]))), [preview]);
    const count = preview?.problems.length === 0 ? preview.created.length + preview.updated.length : 0;
    const ended = event.state === 'ended';

    const confirm = async () => {
        const result = await sheet.confirm();

        if (result) {
            toast(t('sheet.imported', {count: result.created.length + result.updated.length}));
            navigation.goBack();
        }
    };

    const renderProblem = ({item: {row, column, message}}) => {
        const where = [row && t('sheet.row', {row}), column && t('sheet.column', {name: t(`sheet.columns.${column}`)})].filter(Boolean).join(', ');

        return <Row icon="alert-circle-outline" tone="danger" title={where || t('sheet.wholeFile')} detail={message} />;
    };

    const renderMission = ({item: {number, title, factionId, points, objectives}}) => {
        const faction = factionsById.get(factionId);
        const facts = [faction?.name, t('points', {count: points, amount: format.number(points)}), t('sheet.objectives', {count: objectives.length})];
        const effect = effects.get(number);

        return (
            <Row
                left={<Swatch color={faction?.color} />}
                title={`${number} ${title}`}
                detail={facts.join(' · ')}
                badge={{label: t(`sheet.effect.${effect}`), ...EFFECTS[effect]}}
            />
        );
    };

    const footer = !ended && (
        <View style={look.wrapping}>
            <Button
                grow
                variant={count > 0 ? 'quiet' : 'primary'}
                icon="folder-open-outline"
                label={t(file ? 'sheet.chooseAgain' : 'sheet.choose')}
                busy={busy && !preview}
                disabled={busy}
                onPress={pick}
            />
            {count > 0 && <Button grow icon="import" label={t('sheet.import', {count})} busy={busy} onPress={confirm} />}
        </View>
    );

    const header = (
        <Section title={t('sheet.importTitle')}>
            {!file && <Text>{t(ended ? 'sheet.ended' : 'sheet.intro')}</Text>}
            {!file && !ended && <Text variant="caption">{t('sheet.columnsHint')}</Text>}
            <Verdict sheet={sheet} />
        </Section>
    );

    return (
        <Screen title={t('sheet.title')} eventId={event.id} scroll={false} footer={footer}>
            <FlatList
                data={preview?.problems.length > 0 ? preview.problems : preview?.missions}
                renderItem={preview?.problems.length > 0 ? renderProblem : renderMission}
                ListHeaderComponent={header}
                ListFooterComponent={count === 0 ? <Downloads event={event} /> : null}
                contentContainerStyle={look.column}
            />
        </Screen>
    );
};
