import {inkOn} from '../rules/color.js';

/** Builds an element. Text children become text nodes, so what users typed is never read as markup. */
export const element = (tag, properties, ...children) => {
    const {role, ...rest} = properties ?? {};
    const node = Object.assign(document.createElement(tag), rest);

    if (role) {
        node.setAttribute('role', role);
    }

    node.append(...children.flat().filter(Boolean));

    return node;
};

export const section = (title, ...children) => [title && element('h2', null, title), element('section', null, ...children)].filter(Boolean);

export const button = (label, onclick, className = '') => element('button', {type: 'button', onclick, className}, label);

export const labelled = (label, control) => element('label', null, element('span', null, label), control);

export const notice = (text, role = 'status') => element('p', {className: 'notice', role}, text);

export const secondary = (text) => element('p', {className: 'secondary'}, text);

export const factionTag = ({name, color}) => {
    const tag = element('p', {className: 'faction'}, name);

    Object.assign(tag.style, {background: color, color: inkOn(color)});

    return tag;
};

/** A form that stays as typed and shows the message when `submit` fails. */
export const form = (submitLabel, submit, ...fields) => {
    const problem = notice('', 'alert');
    const send = element('button', {className: 'primary'}, submitLabel);

    const onsubmit = async (event) => {
        event.preventDefault();
        send.disabled = true;
        problem.textContent = '';

        try {
            await submit();
        } catch (error) {
            problem.textContent = error.message;
        }

        send.disabled = false;
    };

    return element('form', {onsubmit}, ...fields, problem, send);
};
