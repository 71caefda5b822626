import {PasswordSignIn, SignUp} from '../../rules/schemas/accounts.js';
import {route} from '../http/route.js';
import {getAccount, signInWithPassword, signOut, signUp} from '../services/accounts.js';

export default async (app, {context}) => {
    app.post('/auth/sign-up', route('Create an account', {body: SignUp, access: 'public', status: 201}), ({body}) => signUp(context, body));

    app.post('/auth/sign-in', route('Sign in', {body: PasswordSignIn, access: 'public'}), ({ip, body}) => signInWithPassword(context, ip, body));

    app.post('/auth/sign-out', route('End this session', {status: 204}), ({actor}) => signOut(context, actor));

    app.get('/me', route('The signed-in user'), ({actor}) => getAccount(context, actor));
};
