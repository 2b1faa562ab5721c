export const voice = {
    approach_few: '{{subject}}, через {{count}} метри.',
    approach_many: '{{subject}}, через {{count}} метрів.',
    approach_one: '{{subject}}, через {{count}} метр.',
    approach_other: '{{subject}}, через {{count}} метра.',
    limit: 'Обмеження {{limit}}.',
    noGps: 'Немає сигналу GPS. Попередження призупинено.',
    noPack: '{{country}}: базу не завантажено. Тут попереджень не буде.',
    overspeed: 'Зменште швидкість! Обмеження {{limit}}.',
    sectionEnd: 'Кінець ділянки. Середня швидкість {{average}}.',
    sectionOver: 'Середню швидкість перевищено. Обмеження {{limit}}.',
    test: 'Так звучатимуть попередження.',
};
