import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {HELP_KINDS} from '../../../rules/schemas/helpCalls';
import {Button} from '../Button/Button';
import {Section} from '../Section/Section';
import {Toggle} from '../Toggle/Toggle';
import {KIND_ICONS} from './helpLooks';

/** One tap on a kind calls `onCall({kind, withPosition})`. */
export const CallButtons = ({onCall}) => {
    const {t} = useTranslation('help');
    const [withPosition, setWithPosition] = useState(true);

    return (
        <Section title={t('call.title')}>
            {HELP_KINDS.map((kind) => (
                <Button
                    key={kind}
                    variant="danger"
                    icon={KIND_ICONS[kind]}
                    label={t(`call.${kind}`)}
                    onPress={() => onCall({kind, withPosition})}
                    style={styles.button}
                />
            ))}
            <Toggle label={t('call.withPosition')} hint={t('call.whoSees')} value={withPosition} onChange={setWithPosition} />
        </Section>
    );
};

const styles = StyleSheet.create({
    button: {minHeight: 56},
});
