export const voice = {
    approach_one: '{{subject}}, in {{count}} metre.',
    approach_other: '{{subject}}, in {{count}} metres.',
    limit: 'Limit {{limit}}.',
    noGps: 'No GPS. Warnings are paused.',
    noPack: '{{country}} is not downloaded. There are no warnings here.',
    overspeed: 'Slow down! Limit {{limit}}.',
    sectionEnd: 'End of section. Your average was {{average}}.',
    sectionOver: 'Your average speed is too high. Limit {{limit}}.',
    test: 'This is how Farbeam will warn you.',
};
