import {route} from '../http/route.js';

export default async (app) => {
    app.get('/openapi.json', route('This description', {access: 'public'}), async () => app.swagger());
};
