import {useTranslation} from 'react-i18next';
import {useSharing} from '../../hooks/useSharing';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {Notice} from '../Notice/Notice';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

export const LocationSettings = () => {
    const {t} = useTranslation('location');
    const {consent, mode, state, hasFix, trouble, sharedEvent, hasBackground, chooseMode, withdrawConsent} = useSharing();
    const modes = hasBackground ? ['off', 'foreground', 'background'] : ['off', 'foreground'];

    return (
        <Section title={t('settings.title')}>
            <Choice
                label={t('settings.mode')}
                hint={t(`settings.hint.${mode}`)}
                options={modes.map((value) => ({value, label: t(`mode.${value}`)}))}
                value={mode}
                onChange={chooseMode}
            />
            {!hasBackground && <Text variant="caption">{t('settings.noBackground')}</Text>}
            {mode !== 'off' && (
                <Text>{sharedEvent ? t(hasFix ? 'settings.sharingWith' : 'settings.searching', {name: sharedEvent.name}) : t('settings.notSharing')}</Text>
            )}
            {(sharedEvent || state === 'denied') && <LocationNotice state={state} />}
            {trouble === 'backgroundRefused' && <Notice tone="warning" text={t(`notice.${trouble}`)} />}
            {consent && <Button variant="quiet" icon="map-marker-remove-outline" label={t('settings.withdraw')} onPress={withdrawConsent} />}
        </Section>
    );
};
