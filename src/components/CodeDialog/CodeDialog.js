import * as v from 'valibot';
import {requiredText} from '../../../rules/schemas/fields';
import {useForm} from '../../hooks/useForm';
import {FormDialog} from '../FormDialog/FormDialog';
import {TextField} from '../TextField/TextField';

// Long enough for a pasted link that holds the code.
const TypedCode = v.object({code: requiredText(2000)});

/** Asks for one code that the user was given. */
export const CodeDialog = ({label, children, ...dialog}) => {
    const form = useForm({schema: TypedCode, initial: {code: ''}});

    return (
        <FormDialog form={form} {...dialog}>
            <TextField label={label} autoCapitalize="characters" autoCorrect={false} autoComplete="one-time-code" autoFocus {...form.field('code')} />
            {children}
        </FormDialog>
    );
};
