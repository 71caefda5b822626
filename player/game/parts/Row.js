import {Icon} from '../../parts/Icon.js';

/** A card that leads somewhere. */
export const Row = ({icon, title, className = '', children, ...rest}) => (
    <button type="button" className={`card row ${className}`} {...rest}>
        {icon && <Icon name={icon} />}
        <span className="grow">
            <strong>{title}</strong> {children}
        </span>
        <Icon name="chevron-right" />
    </button>
);
