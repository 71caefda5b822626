// The icons match the marks on the map's tags.
export const STATUS_LOOKS = {
    planned: {icon: 'pencil-outline', tone: 'secondary'},
    offered: {icon: 'email-outline', tone: 'accent'},
    accepted: {icon: 'play-outline', tone: 'info'},
    declined: {icon: 'close-circle-outline', tone: 'danger'},
    inVerification: {icon: 'magnify', tone: 'warning'},
    verified: {icon: 'check-decagram-outline', tone: 'success'},
    released: {icon: 'flag-variant-outline', tone: 'success'},
};
