import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useEventMissions} from '../Missions/useEventMissions';
import {useFormat} from '../../hooks/useFormat';
import {useSheetExport, useSheetImport} from '../Missions/useMissionSheets';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button/Button';
import {Heading} from '../Heading/Heading';
import {Icon} from '../Icon/Icon';
import {EFFECTS, SheetVerdict} from '../Missions/SheetVerdict';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Swatch} from '../Swatch/Swatch';
import {Text} from '../Text/Text';

const DOWNLOADS = {template: 'file-table-outline', export: 'table-arrow-down', results: 'trophy-outline'};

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
            <SheetVerdict sheet={sheet} />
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
