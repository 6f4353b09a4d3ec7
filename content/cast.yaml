# `name` is the token in Japanese text; `also` lists its other spellings. Only entries with a voice can speak.
ani:
  name: アニ
  means: Ani | Ani | အာနီ
  voice: female
  about: From Bandung, 23. Trains as a carer at Sakura Home in Shizuoka. Cheerful; cooks; wants the care licence.
min:
  name: ミン
  means: Min | Min | ကိုမင်း
  voice: male
  about: From Mandalay, 25. Works at a bento factory and lives in Ani's building. Careful; plays football; wants to climb Fuji and one day open a restaurant.
mori:
  name: 森[もり]
  also: もり
  means: Mori | Mori | မိုရိ
  voice: female
  about: Ani's supervisor at Sakura Home, 45. Brisk and kind.
ishikawa:
  name: 石川[いしかわ]
  also: いしかわ
  means: Ishikawa | Ishikawa | အီရှိကာဝါ
  voice: male
  about: Min's foreman, 52. Strict about safety; fishes on Sundays.
ono:
  name: 小野[おの]
  also: おの
  means: Ono | Ono | အိုနို
  voice: female
  about: The landlady, 72. Grows vegetables and has a cat called Mochi.
ken:
  name: ケン
  means: Ken | Ken | ကဲန်
  voice: male
  about: Ono's grandson, 20. A student who works at a convenience store and is often late.
emma:
  name: エマ
  means: Emma | Emma | အမ်မာ
  voice: female
  about: An engineer from Australia, 29, in the same evening class. Hikes.
aoki:
  name: 青木[あおき]
  also: あおき
  means: Aoki | Aoki | အာအိုကိ
  voice: male
  about: A resident of Sakura Home, 86. Once a mountain guide on Fuji.
man:
  name: 男[おとこ]の人[ひと]
  means: Man | Pria | အမျိုးသား
  voice: male
woman:
  name: 女[おんな]の人[ひと]
  means: Woman | Wanita | အမျိုးသမီး
  voice: female
mochi: { name: モチ, means: Mochi (the cat) | Mochi (si kucing) | မိုချီ (ကြောင်) }
sakura-home: { name: さくらホーム, means: Sakura Home | Panti Sakura | ဆာကူရာ ဘိုးဘွားရိပ်သာ }
fuji: { name: "富士山[ふじさん]", also: ふじさん, means: Mount Fuji | Gunung Fuji | ဖူဂျီတောင် }
shizuoka: { name: "静岡[しずおか]", also: しずおか, means: Shizuoka | Shizuoka | ရှီဇူအိုကာ }
tokyo: { name: "東京[とうきょう]", also: とうきょう, means: Tokyo | Tokyo | တိုကျို }
osaka: { name: "大阪[おおさか]", also: おおさか, means: Osaka | Osaka | အိုဆာကာ }
kyoto: { name: "京都[きょうと]", also: きょうと, means: Kyoto | Kyoto | ကျိုတို }
hokkaido: { name: "北海道[ほっかいどう]", means: Hokkaido | Hokkaido | ဟော့ကိုင်းဒိုး }
indonesia: { name: インドネシア, means: Indonesia | Indonesia | အင်ဒိုနီးရှား }
myanmar: { name: ミャンマー, means: Myanmar | Myanmar | မြန်မာ }
australia: { name: オーストラリア, means: Australia | Australia | ဩစတြေးလျ }
bandung: { name: バンドン, means: Bandung | Bandung | ဘန်ဒေါင်း }
jakarta: { name: ジャカルタ, means: Jakarta | Jakarta | ဂျကာတာ }
mandalay: { name: マンダレー, means: Mandalay | Mandalay | မန္တလေး }
yangon: { name: ヤンゴン, means: Yangon | Yangon | ရန်ကုန် }
