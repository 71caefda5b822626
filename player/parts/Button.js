import {Icon} from './Icon.js';

/** With `href` it is a link that looks like a button. */
export const Button = ({label, icon, primary = false, className = '', ...rest}) => {
    const Tag = rest.href ? 'a' : 'button';

    return (
        <Tag type={rest.href ? undefined : 'button'} className={`button ${primary ? 'primary' : ''} ${className}`} {...rest}>
            {icon && <Icon name={icon} />}
            {label}
        </Tag>
    );
};

export const IconOnlyButton = ({label, icon, ...rest}) => (
    <button type="button" className="icon-button" aria-label={label} {...rest}>
        <Icon name={icon} />
    </button>
);
