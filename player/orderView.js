import {formatCoordinates, formatGridReference} from '../rules/coordinates.js';
import {button, element, factionTag, form, secondary, section} from './elements.js';
import {forgetOrder, redeem} from './orders.js';
import {locale, t} from './words.js';

const describeObjective = (objective) =>
    element(
        'div',
        null,
        element('strong', null, objective.label),
        secondary(`${formatCoordinates(objective)}\n${formatGridReference(objective)}, ${t('order.radius', {radius: objective.radiusM})}`),
    );

export const orderView = (go, order) => {
    const time = new Date(order.readAt).toLocaleString(locale, {weekday: 'short', hour: 'numeric', minute: '2-digit'});

    const remove = () => {
        forgetOrder(order.token);
        go.home();
    };

    return [
        element('h1', null, t('order.number', order)),
        section(null, element('h2', {className: 'title'}, order.title), factionTag(order.faction), element('p', {className: 'briefing'}, order.briefing)),
        order.objectives.length > 0 && section(t('order.objectives'), order.objectives.map(describeObjective)),
        section(
            null,
            secondary(t('order.readAt', {time})),
            form(t('order.refresh'), async () => go.order(await redeem(order.token))),
            button(t('back'), go.home),
            button(t('order.remove'), remove),
        ),
    ];
};
