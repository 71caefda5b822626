/**
 * A route's options. `body`, `query` and `params` are valibot schemas, which both check the request and describe it in OpenAPI.
 * `access` is 'account', 'player' (an anonymous player's token will do too) or 'public'. `status` is that of a success.
 * `consumes` and `produces` name media types other than JSON. Anything else goes to Fastify as it is.
 */
export const route = (summary, {body, query, params, consumes, produces, access = 'account', status = 200, config, ...options} = {}) => ({
    ...options,
    schema: {summary, ...(body && {body}), ...(query && {querystring: query}), ...(params && {params})},
    config: {access, status, consumes, produces, ...config},
});

/** A route's `config` that caps all requests from one address. A whole event may share that address, so caps are high. */
export const perMinute = (max, options) => ({rateLimit: {max, timeWindow: 60 * 1000, ...options}});
