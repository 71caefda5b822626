import {Icon} from './Icon.js';

export const EmptyState = ({icon, text, action}) => (
    <section className="empty">
        <Icon name={icon} />
        <p>{text}</p>
        {action}
    </section>
);
