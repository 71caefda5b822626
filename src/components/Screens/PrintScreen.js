import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {PAPERS, PRINT_PARTS, printableParts} from '../../../rules/print';
import {usePdfDownload} from '../../hooks/useDownload';
import {useServices} from '../../hooks/useServices';
import {selectEvent, selectFactions, selectServerUrl} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';
import {Toggle} from '../Toggle/Toggle';

const LETTER_COUNTRIES = /[-_](US|CA|MX|PH)\b/;

export const PrintScreen = ({route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('print');
    const {device} = useServices();
    const event = useSelector((state) => selectEvent(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const address = useSelector(selectServerUrl);
    const pdf = usePdfDownload();
    const [ticked, setTicked] = useState(PRINT_PARTS);
    const [paper, setPaper] = useState(LETTER_COUNTRIES.test(device.locale) ? 'letter' : 'a4');
    const [factionId, setFactionId] = useState('');
    const printable = printableParts(event);
    const parts = printable.filter((part) => ticked.includes(part));

    const tick = (part, isOn) => setTicked(isOn ? [...ticked, part] : ticked.filter((other) => other !== part));

    const save = () => {
        const params = {parts: parts.join(), paper, address, factionId: factionId || undefined};

        return pdf.save({url: `/events/${eventId}/print.pdf`, params}, `${event.name} - ${t('file')}`);
    };

    const footer = <Button icon="file-pdf-box" label={t('save')} busy={pdf.busy} disabled={parts.length === 0} onPress={save} />;

    return (
        <Screen title={t('title')} subtitle={event.name} eventId={eventId} footer={footer}>
            <Section>
                {PRINT_PARTS.map((part) => (
                    <Toggle
                        key={part}
                        label={t(`part.${part}`)}
                        hint={printable.includes(part) ? t(`hint.${part}`) : t('ended')}
                        value={parts.includes(part)}
                        disabled={!printable.includes(part)}
                        onChange={(isOn) => tick(part, isOn)}
                    />
                ))}
                <Choice label={t('paper.label')} options={PAPERS.map((value) => ({value, label: t(`paper.${value}`)}))} value={paper} onChange={setPaper} />
                <Select
                    label={t('common:faction')}
                    options={[{value: '', label: t('common:all')}, ...factions.map(({id, name}) => ({value: id, label: name}))]}
                    value={factionId}
                    onChange={setFactionId}
                />
                <Text tone="secondary">{t('advice')}</Text>
            </Section>
        </Screen>
    );
};
