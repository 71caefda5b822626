import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {formatCoordinates} from '../../../rules/coordinates';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {Row} from '../Row/Row';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';

const SIZES_KM = [2, 5, 10, 20];
const EXPORT_PAGE = 'https://www.openstreetmap.org/export';

const FileRow = ({kind, icon, hint, chosen, onChange}) => {
    const {t} = useTranslation('ownMap');
    const {documents} = useServices().device;
    const format = useFormat();
    const toast = useToast();

    const pick = () =>
        documents.pick(kind).then(
            (picked) => picked && onChange(picked),
            () => toast(t('notOpened'), {tone: 'danger'}),
        );

    if (!chosen) {
        return <Row icon={icon} title={t(`${kind}.choose`)} detail={hint} onPress={pick} />;
    }

    const clear = <IconAction icon="close" label={t('leaveOut', {name: chosen.name})} onPress={() => onChange(null)} />;

    return <Row icon={icon} title={chosen.name} detail={format.bytes(chosen.size ?? 0)} right={clear} />;
};

/** What a map is built from: a place and a size, a file, or both. */
export const OwnMapFields = ({values, status, placeError, onChange}) => {
    const {t} = useTranslation('ownMap');
    const location = useMyLocation();
    const toast = useToast();
    const sizes = [...SIZES_KM.filter((km) => km < status.limits.km), status.limits.km];

    const locate = async () => {
        const fix = await location.request();

        return fix ? onChange({place: formatCoordinates(fix)}) : toast(t('notLocated'), {tone: 'warning'});
    };

    const area = (
        <Section key="area" title={t('area')}>
            <TextField
                label={t('place')}
                hint={t(status.hasSource ? 'placeHint' : 'placeHintForFile')}
                value={values.place}
                error={placeError}
                autoCapitalize="none"
                autoCorrect={false}
                onChange={(place) => onChange({place})}
            />
            <Button variant="quiet" icon="crosshairs-gps" label={t('myPosition')} onPress={locate} />
            {values.place.trim() !== '' && (
                <Choice
                    label={t('size')}
                    options={sizes.map((km) => ({value: km, label: `${km} × ${km} km`}))}
                    value={values.km}
                    onChange={(km) => onChange({km})}
                />
            )}
        </Section>
    );

    return (
        <>
            {status.hasSource && area}
            <Heading text={t(status.hasSource ? 'ownFiles' : 'files')} />
            {!status.hasSource && !values.file && (
                <Section>
                    <Text>{t('howTo')}</Text>
                    <Button variant="quiet" icon="open-in-new" label={t('openExport')} onPress={() => Linking.openURL(EXPORT_PAGE)} />
                </Section>
            )}
            <FileRow kind="file" icon="map-outline" hint={t('file.hint')} chosen={values.file} onChange={(file) => onChange({file})} />
            <FileRow kind="elevation" icon="terrain" hint={t('elevation.hint')} chosen={values.elevation} onChange={(elevation) => onChange({elevation})} />
            {!status.hasSource && values.file && area}
        </>
    );
};
