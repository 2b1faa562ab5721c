export const voice = {
    approach_few: '{{subject}}, через {{count}} метра.',
    approach_many: '{{subject}}, через {{count}} метров.',
    approach_one: '{{subject}}, через {{count}} метр.',
    approach_other: '{{subject}}, через {{count}} метра.',
    limit: 'Ограничение {{limit}}.',
    noGps: 'Нет сигнала GPS. Предупреждения приостановлены.',
    noPack: '{{country}}: база не загружена. Здесь предупреждений не будет.',
    overspeed: 'Снизьте скорость! Ограничение {{limit}}.',
    sectionEnd: 'Конец участка. Средняя скорость {{average}}.',
    sectionOver: 'Средняя скорость превышена. Ограничение {{limit}}.',
    test: 'Так будут звучать предупреждения.',
};
