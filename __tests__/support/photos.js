import sharp from 'sharp';

export const picture = (width = 320, height = 240, background = '#446622') => sharp({create: {width, height, channels: 3, background}});

export const putPhoto = (client, verificationId, checkpoint, bytes) =>
    client.put(`/verifications/${verificationId}/photo?checkpointId=${checkpoint.id}`, bytes, {'content-type': 'image/jpeg'});
