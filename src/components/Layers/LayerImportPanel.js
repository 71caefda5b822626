import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {LAYERS} from '../../../rules/terms';
import {formOf} from './useFeatureList';
import {isUnanswered} from './useLayerImport';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Heading} from '../Heading/Heading';
import {LayerFields} from './LayerFields';
import {Notice} from '../Notice/Notice';
import {PageScroll} from '../PageScroll/PageScroll';
import {Row} from '../Row/Row';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';
import {Toggle} from '../Toggle/Toggle';

const countForms = (features = []) => {
    const counts = {point: 0, line: 0, area: 0, group: 0, picture: 0};

    features.forEach((feature) => counts[formOf(feature)]++);

    return Object.entries(counts).filter(([, count]) => count > 0);
};

const FolderChoice = ({folder: {name, count}, layer = '', onChange}) => {
    const {t} = useTranslation('layers');
    const options = [
        {value: '', label: t('import.likeTheRest')},
        ...LAYERS.map((value) => ({value, label: t(`common:layer.${value}`)})),
        {value: 'none', label: t('import.leaveOut')},
    ];

    return (
        <Section>
            <Select label={`${name || t('import.noFolder')} (${count})`} options={options} value={layer} onChange={onChange} />
        </Section>
    );
};

const Choices = ({upload: {preview, choice, keepOwn, replace}, hasLayer, factions, onChange}) => {
    const {t} = useTranslation('layers');
    const {count} = preview.earlier;

    return (
        <>
            {count > 0 && (
                <Toggle label={t('import.replace', {count})} hint={t('import.replaceHint')} value={replace} onChange={(on) => onChange({replace: on})} />
            )}
            {preview.hasOwnSettings && <Toggle label={t('import.keepOwn')} value={keepOwn} onChange={(on) => onChange({keepOwn: on})} />}
            {!keepOwn && (
                <LayerFields values={choice} factions={factions} hasLayer={hasLayer} onChange={(changes) => onChange({choice: {...choice, ...changes}})} />
            )}
        </>
    );
};

/** What a file would add, where it goes, and what was skipped and why. */
export const LayerImportPanel = ({upload, features, factions, onChange, onRetry, onSwap}) => {
    const {t} = useTranslation('layers');
    const {sheet, palette} = useTheme();
    const {file, preview, problem, folderLayers} = upload;
    const {skipped = [], warnings = [], folders = []} = preview ?? {};
    const counts = useMemo(() => countForms(features), [features]);
    const found = counts.map(([form, count]) => t(`import.found.${form}`, {count}));
    // An import that got no answer may have been saved, so only the same one can safely be sent again.
    const mayChoose = Boolean(preview) && !isUnanswered(problem);
    const maySwap = mayChoose && [...warnings, ...skipped].some(({code}) => code.startsWith('swapped'));

    const lines = [
        ...(mayChoose && folders.length > 1 ? [{heading: t('import.folders')}, ...folders.map((folder, index) => ({folder, index}))] : []),
        ...(skipped.length > 0 ? [{heading: t('import.skipped')}, ...skipped] : []),
    ];

    const renderLine = ({item: {heading, folder, index, name, row, reason}}) => {
        if (heading) {
            return <Heading text={heading} />;
        }
        if (folder) {
            return (
                <FolderChoice folder={folder} layer={folderLayers[index]} onChange={(layer) => onChange({folderLayers: {...folderLayers, [index]: layer}})} />
            );
        }

        const title = [row && t('import.row', {row}), name].filter(Boolean).join(': ');

        return <Row icon="alert-outline" tone="warning" title={title || t('import.unnamed')} detail={reason} />;
    };

    const header = (
        <Section>
            <View>
                <Text variant="strong">{file.name}</Text>
                {preview && <Text>{found.length > 0 ? found.join(', ') : t('import.nothing')}</Text>}
                {mayChoose && folders.length > 1 && <Text tone="secondary">{t('import.foldersBelow')}</Text>}
                {found.length > 0 && skipped.length > 0 && <Text tone="warning">{t('import.skippedBelow', {count: skipped.length})}</Text>}
            </View>
            {!preview && !problem && (
                <View style={sheet.inline}>
                    <ActivityIndicator aria-hidden color={palette.accent} />
                    <Text tone="secondary">{t('import.reading')}</Text>
                </View>
            )}
            <Notice tone="danger" text={problem?.message} action={!preview && isUnanswered(problem) && {label: t('common:retry'), onPress: onRetry}} />
            {warnings.map(({code, message}) => (
                <Notice key={code} text={message} />
            ))}
            {maySwap && <Button variant="quiet" icon="swap-horizontal" label={t('missions:sheet.swap')} onPress={onSwap} />}
            {mayChoose && found.length > 0 && <Choices {...{upload, factions, onChange}} hasLayer={counts.some(([form]) => form !== 'picture')} />}
        </Section>
    );

    return (
        <FlatList
            data={lines}
            windowSize={5}
            renderScrollComponent={(scrollView) => <PageScroll {...scrollView} />}
            ListHeaderComponent={header}
            renderItem={renderLine}
        />
    );
};
