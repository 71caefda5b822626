import {Icon} from './Icon.js';

/** A line under the header, on every view. `action` is `{label, onClick}`. */
export const Band = ({tone = 'info', icon, text, action}) => (
    <div className={`band ${tone}`} role={tone === 'alarm' || tone === 'danger' ? 'alert' : 'status'}>
        <Icon name={icon} />
        <span>{text}</span>
        {action && (
            <button type="button" onClick={action.onClick}>
                {action.label}
            </button>
        )}
    </div>
);
