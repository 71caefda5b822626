import {useId} from 'preact/hooks';

const reveal = (element) => {
    element?.scrollIntoView({block: 'nearest'});
};

export const Field = ({label, error, onChange, ...input}) => {
    const id = useId();

    return (
        <div className="field">
            <label htmlFor={id}>{label}</label>
            <input
                id={id}
                autocomplete="off"
                spellcheck={false}
                aria-invalid={Boolean(error)}
                aria-describedby={error ? `${id}-error` : undefined}
                onInput={({target}) => onChange?.(target.value)}
                {...input}
            />
            {error && (
                <p id={`${id}-error`} className="danger" role="alert" ref={reveal}>
                    {error}
                </p>
            )}
        </div>
    );
};
