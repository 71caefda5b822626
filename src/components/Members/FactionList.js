import {useTranslation} from 'react-i18next';
import {whoConfuses} from '../../../rules/color';
import {Button} from '../Button/Button';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {Section} from '../Section/Section';
import {Swatch} from '../Swatch/Swatch';

const findClash = (sides) =>
    sides.flatMap((one, index) => sides.slice(index + 1).map((other) => ({one, other, who: whoConfuses(one.color, other.color)}))).find(({who}) => who);

/** The factions and the organisers. `headcounts` holds only the sides whose members this user may see. */
export const FactionList = ({sides, headcounts, editable, onEdit, onJoinCode}) => {
    const {t} = useTranslation('events');
    const clash = editable && findClash(sides);

    return (
        <>
            <Heading text={t('factions.title')} />
            {sides.map((side) => (
                <Row
                    key={side.id}
                    title={side.name}
                    detail={headcounts.has(side.id) ? t('members.count', {count: headcounts.get(side.id)}) : undefined}
                    left={<Swatch color={side.color} size={28} />}
                    badge={side.waiting && {icon: 'cloud-upload-outline', tone: 'warning', label: t('common:waiting')}}
                    action={
                        editable &&
                        !side.organisers && <IconAction icon="qrcode" label={t('codes:join.for', {name: side.name})} onPress={() => onJoinCode(side)} />
                    }
                    onPress={editable ? () => onEdit(side) : undefined}
                />
            ))}
            {editable && (
                <Section>
                    {clash && <Notice tone="warning" text={t(`color.pair.${clash.who}`, {one: clash.one.name, other: clash.other.name})} />}
                    <Button variant={sides.length > 1 ? 'quiet' : 'primary'} icon="plus" label={t('factions.add')} onPress={() => onEdit(null)} />
                </Section>
            )}
        </>
    );
};
