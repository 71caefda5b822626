import {Icon} from './Icon.js';

const TONE_ICONS = {info: 'information-outline', success: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline'};

/** A message in a box, or nothing if there is no text. */
export const Note = ({text, tone = 'info', icon = TONE_ICONS[tone]}) =>
    text ? (
        <p className={`note ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
            <Icon name={icon} />
            <span>{text}</span>
        </p>
    ) : null;
