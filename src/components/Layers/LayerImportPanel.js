import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {shapeOf} from './useFeatureList';
import {useTheme} from '../../hooks/useTheme';
import {Heading} from '../Heading/Heading';
import {LayerFields} from './LayerFields';
import {Notice} from '../Notice/Notice';
import {PageScroll} from '../PageScroll/PageScroll';
import {Row} from '../Row/Row';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {Toggle} from '../Toggle/Toggle';

const countShapes = (features) => {
    const counts = {point: 0, line: 0, area: 0, group: 0};

    features.forEach(({geometry}) => counts[shapeOf(geometry)]++);

    return Object.entries(counts).filter(([, count]) => count > 0);
};

/** What a file would add, where it goes, and what was skipped and why. */
export const LayerImportPanel = ({upload: {file, preview, problem, choice, keepOwn}, factions, onChange, onRetry}) => {
    const {t} = useTranslation('layers');
    const {sheet, palette} = useTheme();
    const counts = useMemo(() => countShapes(preview?.features ?? []), [preview]);
    const skipped = preview?.skipped ?? [];
    const found = counts.map(([shape, count]) => t(`import.found.${shape}`, {count}));
    const mayRetry = !preview && ['offline', 'timeout'].includes(problem?.kind);

    const header = (
        <>
            <Section>
                <View>
                    <Text variant="strong">{file.name}</Text>
                    {preview && <Text>{found.length > 0 ? found.join(', ') : t('import.nothing')}</Text>}
                    {found.length > 0 && skipped.length > 0 && <Text tone="warning">{t('import.skippedBelow', {count: skipped.length})}</Text>}
                </View>
                {!preview && !problem && (
                    <View style={sheet.inline}>
                        <ActivityIndicator aria-hidden color={palette.accent} />
                        <Text tone="secondary">{t('import.reading')}</Text>
                    </View>
                )}
                <Notice tone="danger" text={problem?.message} action={mayRetry && {label: t('common:retry'), onPress: onRetry}} />
                {preview?.hasOwnSettings && <Toggle label={t('import.keepOwn')} value={keepOwn} onChange={(on) => onChange({keepOwn: on})} />}
                {found.length > 0 && !keepOwn && (
                    <LayerFields values={choice} factions={factions} onChange={(changes) => onChange({choice: {...choice, ...changes}})} />
                )}
            </Section>
            {skipped.length > 0 && <Heading text={t('import.skipped')} />}
        </>
    );

    return (
        <FlatList
            data={skipped}
            windowSize={5}
            renderScrollComponent={(scrollView) => <PageScroll {...scrollView} />}
            ListHeaderComponent={header}
            renderItem={({item}) => <Row icon="alert-outline" tone="warning" title={item.name || t('import.unnamed')} detail={item.reason} />}
        />
    );
};
