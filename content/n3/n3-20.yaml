words:
  夫婦:
    - married couple | suami istri | လင်မယား
    - あの 夫婦[ふうふ] は 結婚[けっこん]して 五十年[ごじゅうねん] に なる。: That couple have been married for fifty years.
  実家:
    - parents' home | rumah orang tua | မိဘအိမ်
    - 正月[しょうがつ] は 実家[じっか] に 帰[かえ]って、両親[りょうしん] と 過[す]ごす。: At New Year I go back to my parents' home and spend it with them.
  世間話:
    - small talk | obrolan ringan | အာလာပသလ္လာပ
    - 近所[きんじょ] の 人[ひと] と 天気[てんき] など の 世間話[せけんばなし] を した。: I made small talk with a neighbour about the weather and such.
  幸福:
    - happiness (formal) | kebahagiaan | ပျော်ရွှင်ချမ်းမြေ့မှု
    - 二人[ふたり] の 幸福[こうふく] を 心[こころ] から 祈[いの]ります。: I pray with all my heart for the couple's happiness.
  かわいがる:
    - to dote on | menyayangi | ချစ်ခင်ယုယသည်
    - 小野[おの] さん は 猫[ねこ] を 孫[まご] の ように かわいがって いる。: Mrs Ono dotes on her cat like a grandchild.
  親戚:
    - relatives | kerabat | ဆွေမျိုး
    - 祖父[そふ] の 誕生日[たんじょうび] に 親戚[しんせき] が みんな 集[あつ]まった。: All the relatives gathered for my grandfather's birthday.
  主婦:
    - housewife | ibu rumah tangga | အိမ်ရှင်မ
    - 母[はは] は 主婦[しゅふ] で、家[いえ] の 仕事[しごと] を 全部[ぜんぶ] して いた。: My mother was a housewife and did all the housework.
  妊娠:
    - pregnancy | kehamilan | ကိုယ်ဝန်ဆောင်ခြင်း
    - 妻[つま] は 妊娠[にんしん]して から、お酒[さけ] を 飲[の]んで いない。: My wife hasn't drunk alcohol since she became pregnant.
  不幸:
    - unhappy; misfortune | malang; kemalangan | ကံဆိုးမှု
    - 貧乏[びんぼう] だった が、不幸[ふこう] だ と 思[おも]った こと は ない。: We were poor, but I never thought myself unhappy.
  願う:
    - to hope and pray for | mendambakan; memohon | ဆုတောင်းသည်
    - 親[おや] は いつも 子供[こども] の 健康[けんこう] を 願[ねが]って いる。: Parents always hope for their children's health.
  父親:
    - a father | seorang ayah | ဖခင်
    - 息子[むすこ] が 生[う]まれて、兄[あに] は 父親[ちちおや] に なった。: With the birth of his son, my brother became a father.
  独身:
    - unmarried | lajang | အိမ်ထောင်မရှိသော
    - 姉[あね] は 結婚[けっこん]して います が、私[わたし] は 独身[どくしん] です。: My sister is married, but I am single.
  出産:
    - childbirth | persalinan | မီးဖွားခြင်း
    - 姉[あね] は 来月[らいげつ]、この 病院[びょういん] で 出産[しゅっさん]する 予定[よてい] だ。: My sister is due to give birth at this hospital next month.
  苦労:
    - hardship | susah payah | ဒုက္ခပင်ပန်းမှု
    - 日本[にほん] に 来[き]た ころ は、言葉[ことば] で 苦労[くろう]した。: When I first came to Japan, I had a hard time with the language.
  誓う:
    - to vow | bersumpah | သစ္စာဆိုသည်
    - もう うそ は 言[い]わない と、母[はは] に 誓[ちか]った。: I vowed to my mother that I would lie no more.
  母親:
    - a mother | seorang ibu | မိခင်
    - 赤[あか]ちゃん は 母親[ははおや] の 声[こえ] を 聞[き]いて 笑[わら]った。: The baby smiled on hearing its mother's voice.
  恋愛:
    - romance | percintaan | အချစ်ရေး
    - 妹[いもうと] は 恋愛[れんあい] の 小説[しょうせつ] ばかり 読[よ]んで いる。: My sister reads nothing but romance novels.
  誕生:
    - birth | kelahiran | မွေးဖွားလာခြင်း
    - 家族[かぞく] みんな で 孫[まご] の 誕生[たんじょう] を 喜[よろこ]んだ。: The whole family rejoiced at the birth of the grandchild.
  愛する:
    - to love | mencintai | ချစ်မြတ်နိုးသည်
    - 愛[あい]する 家族[かぞく] の ため に 働[はたら]いて いる。: I work for the family that I love.
  幼い:
    - very young | masih kecil | ငယ်ရွယ်နုနယ်သော
    - 娘[むすめ] は まだ 幼[おさな]くて、一人[ひとり] で 服[ふく] が 着[き]られない。: My daughter is still too young to dress herself.
  姉妹:
    - sisters | kakak beradik perempuan | ညီအစ်မ
    - あの 姉妹[しまい] は、姉[あね] より 妹[いもうと] の ほう が 背[せ] が 高[たか]い。: Of those sisters, the younger is the taller.
  恋:
    - being in love | cinta asmara | ချစ်ကြိုက်ခြင်း
    - 高校[こうこう] の 時[とき]、初[はじ]めて 恋[こい] を した。: I first fell in love in high school.
  育児:
    - childcare | pengasuhan anak | ကလေးပြုစုပျိုးထောင်ခြင်း
    - 夫[おっと] は 育児[いくじ] の ため に 半年[はんとし] 会社[かいしゃ] を 休[やす]んだ。: My husband took six months off work for childcare.
  祝う:
    - to celebrate | merayakan | ဂုဏ်ပြုကျင်းပသည်
    - ケーキ を 買[か]って、妹[いもうと] の 合格[ごうかく] を 祝[いわ]った。: We bought a cake and celebrated my sister's pass.
  めでたい:
    - joyous; auspicious | menggembirakan | မင်္ဂလာရှိသော
    - 結婚[けっこん] に 就職[しゅうしょく] と、めでたい こと が 続[つづ]いた。: A wedding and a new job made one joyous event after another.
  長男:
    - eldest son | putra sulung | သားအကြီးဆုံး
    - 私[わたし] は 長男[ちょうなん] で、弟[おとうと] が 二人[ふたり] います。: I am the eldest son and have two younger brothers.
  愛情:
    - affection | kasih sayang | မေတ္တာ
    - 母[はは] の 手紙[てがみ] に 深[ふか]い 愛情[あいじょう] を 感[かん]じた。: I felt deep affection in my mother's letter.
  児童:
    - schoolchild | anak usia sekolah dasar | မူလတန်းအရွယ် ကလေး
    - この 小学校[しょうがっこう] には 二百人[にひゃくにん] の 児童[じどう] が いる。: This primary school has two hundred children.
  贈る:
    - to give as a gift | menghadiahkan | လက်ဆောင်ပေးသည်
    - 結婚[けっこん]する 友人[ゆうじん] に 時計[とけい] を 贈[おく]った。: I gave a clock to a friend who is getting married.
  恋しい:
    - missed; longed for | dirindukan | လွမ်းဆွတ်သော
    - 外国[がいこく] に いる と、母[はは] の 料理[りょうり] が 恋[こい]しい。: Living abroad, I miss my mother's cooking.
  長女:
    - eldest daughter | putri sulung | သမီးအကြီးဆုံး
    - 長女[ちょうじょ] は よく 妹[いもうと]たち の 世話[せわ] を する。: Our eldest daughter often looks after her sisters.
  交際:
    - dating; association | berpacaran; pergaulan | တွဲခြင်း; ပေါင်းသင်းခြင်း
    - 二人[ふたり] は 三年[さんねん] 交際[こうさい]して から 結婚[けっこん]した。: The two dated for three years before marrying.
  少年:
    - boy | anak laki-laki | ယောက်ျားလေး
    - 写真[しゃしん] の 中[なか] の 少年[しょうねん] は、昔[むかし] の 父[ちち] です。: The boy in the photo is my father long ago.
  招く:
    - to invite | mengundang | ဖိတ်ခေါ်သည်
    - 新[あたら]しい 家[いえ] に 親戚[しんせき] を 招[まね]いた。: We invited our relatives to the new house.
  そっくり:
    - exactly alike | mirip sekali | ချွတ်စွပ်တူသော
    - 笑[わら]った 顔[かお] が お母[かあ]さん に そっくり です ね。: Your smile is exactly like your mother's.
  末っ子:
    - youngest child | anak bungsu | အထွေးဆုံး
    - 私[わたし] は 五人[ごにん] 兄弟[きょうだい] の 末[すえ]っ子[こ] です。: I am the youngest of five children.
  婚約:
    - engagement to marry | pertunangan | စေ့စပ်ခြင်း
    - 婚約[こんやく] の 記念[きねん] に 指輪[ゆびわ] を もらった。: I was given a ring to mark our engagement.
  少女:
    - young girl | gadis kecil | မိန်းကလေးငယ်
    - 祖母[そぼ] は 少女[しょうじょ] の ように 笑[わら]う。: My grandmother laughs like a young girl.
  振る:
    - to wave; to shake | melambaikan; mengocok | ဝှေ့ယမ်းသည်; လှုပ်ခါသည်
    - 母[はは] は バス が 見[み]えなく なる まで 手[て] を 振[ふ]った。: My mother waved until the bus was out of sight.
  永遠:
    - eternity | keabadian | ထာဝရ
    - この 幸[しあわ]せ が 永遠[えいえん] に 続[つづ]いて ほしい。: I want this happiness to last for eternity.
  双子:
    - twins | anak kembar | အမြွှာ
    - あの 二人[ふたり] は 双子[ふたご] で、顔[かお] も 声[こえ] も 同[おな]じ だ。: Those two are twins, with the same face and voice.
  離婚:
    - divorce | perceraian | ကွာရှင်းခြင်း
    - 両親[りょうしん] が 離婚[りこん]して、私[わたし] は 母[はは] と 暮[く]らした。: My parents divorced, and I lived with my mother.
  青年:
    - young man | pemuda | လူငယ်
    - 小[ちい]さかった 男[おとこ]の子[こ] が 立派[りっぱ] な 青年[せいねん] に なった。: The little boy has become a fine young man.
  産む:
    - to give birth to; to lay | melahirkan; bertelur | မွေးသည်; ဥဥသည်
    - 姉[あね] が 元気[げんき] な 女[おんな]の子[こ] を 産[う]んだ。: My sister gave birth to a healthy girl.
  かわいらしい:
    - sweet; adorable | menggemaskan | ချစ်စဖွယ်ကောင်းသော
    - 赤[あか]ちゃん に かわいらしい 靴[くつ] を 買[か]った。: I bought some sweet little shoes for the baby.
  先祖:
    - ancestor | leluhur | ဘိုးဘေး
    - うち の 先祖[せんぞ] は 三百年[さんびゃくねん] 前[まえ] から この 村[むら] に いた。: Our ancestors were in this village three hundred years ago.
  結婚式:
    - wedding | upacara pernikahan | မင်္ဂလာဆောင်
    - 友人[ゆうじん] の 結婚式[けっこんしき] で スピーチ を した。: I gave a speech at a friend's wedding.
  成人:
    - adult; coming of age | orang dewasa; menjadi dewasa | အရွယ်ရောက်ခြင်း
    - 子供[こども]たち は もう 成人[せいじん]して、家[いえ] を 出[で]た。: The children have come of age and left home.
  育つ:
    - to grow up | tumbuh besar | ကြီးပြင်းသည်
    - 私[わたし] は 海[うみ] の 近[ちか]く の 町[まち] で 育[そだ]った。: I grew up in a town by the sea.
  いずれ:
    - some day; sooner or later | suatu saat nanti | တစ်ချိန်ချိန်မှာ
    - 今[いま] は 無理[むり] だ が、いずれ 両親[りょうしん] を 日本[にほん] に 呼[よ]びたい。: I can't now, but some day I want to bring my parents to Japan.
  一家:
    - whole household | sekeluarga | မိသားစုတစ်စုလုံး
    - 隣[となり] の 一家[いっか] は 大阪[おおさか] へ 引[ひ]っ越[こ]した。: The whole household next door has moved to Osaka.
  花嫁:
    - bride | pengantin wanita | သတို့သမီး
    - 白[しろ]い 着物[きもの] の 花嫁[はなよめ] が 神社[じんじゃ] に 入[はい]って きた。: The bride came into the shrine in a white kimono.
  人生:
    - the course of a life | perjalanan hidup | လူ့ဘဝ
    - 妻[つま] に 出会[であ]って、私[わたし] の 人生[じんせい] は 変[か]わった。: Meeting my wife changed my life.
  抱く:
    - to hold in one's arms | menggendong; memeluk | ပွေ့ချီသည်
    - 泣[な]いて いる 赤[あか]ちゃん を 優[やさ]しく 抱[だ]いた。: I gently held the crying baby.
  やがて:
    - before long | tak lama kemudian | မကြာမီ
    - 二人[ふたり] は 友達[ともだち] に なり、やがて 結婚[けっこん]した。: The two became friends and before long married.
  家庭:
    - home; family life | rumah tangga | အိမ်ထောင်စု
    - 二人[ふたり] で 明[あか]るい 家庭[かてい] を 作[つく]ります。: Together we will make a happy home.
  花束:
    - bouquet | buket bunga | ပန်းစည်း
    - 退職[たいしょく]する 先輩[せんぱい] に 花束[はなたば] を 渡[わた]した。: We handed a bouquet to a senior who was leaving.
  一生:
    - all one's life | seumur hidup | တစ်သက်တာ
    - 今日[きょう] の こと は 一生[いっしょう] 忘[わす]れません。: I will remember today all my life.
  甘やかす:
    - to spoil a child | memanjakan | အလိုလိုက်သည်
    - 祖父[そふ] は 何[なん] でも 買[か]って やって、孫[まご] を 甘[あま]やかす。: My grandfather spoils his grandchildren by buying them anything.
  当時:
    - in those days | pada masa itu | ထိုစဉ်က
    - 両親[りょうしん] が 出会[であ]った 当時[とうじ]、携帯[けいたい] は なかった。: In the days when my parents met, there were no mobile phones.
kanji:
  君:
    - you; lord | kamu; tuan | မင်း; အရှင်
    - His <fingers> draw a <slash> in the air and his <mouth> says, "Hey, <you>!"
  園:
    - garden; park | taman | ဥယျာဉ်
    - In the <enclosure>, children get <soil> on their <clothes> and in their <mouth>. It is the <park>.
  清:
    - pure | jernih | သန့်စင်
    - Mountain <water> so clear that it looks <blue> is <pure>.
  辺:
    - vicinity; edge | sekitar; tepi | အနီးအနား
    - A guard with a <sword> patrols the <road> and its <vicinity>.
  願:
    - wish | permohonan | ဆုတောင်း
    - Lay your <head> in a <meadow> under shooting stars and make a <wish>.
  愛:
    - love | cinta | အချစ်
    - A <claw> lifts the <cover> from your <heart>, and you leave with a <slow foot>. It is <love>.
  育:
    - raise | membesarkan | ပြုစုပျိုးထောင်
    - Up by the light of the <moon>, lifting the pot <lid> for one more <triangle> of rice, you have a child to <raise>.
  児:
    - small child | anak kecil | ကလေးငယ်
    - In <old times> you too stood on wobbly <legs> as a <small child>.
  祝:
    - celebrate | merayakan | ဂုဏ်ပြု
    - My <elder brother> stands at the <altar> with his bride, and we <celebrate>.
  童:
    - child | kanak-kanak | ကလေးသူငယ်
    - Who is left to <stand> about in the <village> at harvest? Only a <child>.
  式:
    - ceremony | upacara | အခမ်းအနား
    - Before the builders begin their <craft>, the first <stake> is driven in at a <ceremony>.
  庭:
    - yard | halaman | ခြံဝင်း
    - The village <court> is too big for the <shed>, so it meets in the <yard>.
  束:
    - bundle | ikat | အစည်း
    - Loop a rope, round as a <mouth>, about the branches of a <tree> to make a <bundle>.
grammar:
  te-irai:
    means: ever since | sejak | ကတည်းက ခုထိ
    forms: 以来[いらい]
    formation: て form or noun + 以来[いらい]
    explain: て 以来[いらい] says that a state has lasted from a past event until now. It is for long stretches, and the second half cannot be a single action.
    mistake:
      wrong: 日本[にほん] に 来[き]て 以来[いらい]、昨日[きのう] 自転車[じてんしゃ] を 買[か]った。
      right: 日本[にほん] に 来[き]て 以来[いらい]、ずっと 自転車[じてんしゃ] に 乗[の]って いる。
      why: What follows must have continued ever since.
    neighbour:
      〜て から: て から can be followed by a single action, and can be about the future.
    examples:
      - 双子[ふたご] が 生[う]まれ<て 以来[いらい]>、ゆっくり 寝[ね]た こと が ない。: I haven't had a good sleep ever since the twins were born.
      - 結婚[けっこん]し<て 以来[いらい]>、ずっと この 町[まち] に 住[す]んで いる。: I have lived in this town ever since I married.
      - 実家[じっか] を 出[で]<て 以来[いらい]>、毎週[まいしゅう] 母[はは] に 電話[でんわ]して いる。: Ever since leaving home I have rung my mother every week.
    exercises:
      - choose:
          <卒業[そつぎょう]して> 以来[いらい]、彼[かれ] に 会[あ]って いない。: I haven't seen him ever since we graduated.
        wrong:
          卒業[そつぎょう]する: 以来[いらい] follows the て form.
          卒業[そつぎょう]した: 以来[いらい] follows the て form.
      - choose:
          父親[ちちおや] に なって <以来[いらい]>、たばこ を やめて いる。: I have stayed off cigarettes ever since becoming a father.
        wrong:
          以上[いじょう]: 以上[いじょう] means "or more".
          以外[いがい]: 以外[いがい] means "except".
      - type:
          猫[ねこ] を <飼[か]って> 以来[いらい]、旅行[りょこう]して いない。: I haven't travelled ever since getting a cat.
        from: 飼[か]う
        why: Use the て form before 以来[いらい].
      - order:
          <孫[まご] が / できて / 以来[いらい]>、父[ちち] は 機嫌[きげん] が いい。: My father has been in a good mood ever since he had a grandchild.
  o-komete:
    means: with (heartfelt feeling) | dengan sepenuh | အပြည့်နဲ့
    forms: 込[こ]めて
    formation: noun of feeling + を 込[こ]めて
    explain: 込[こ]める means "to put into". The pattern says that you pour a feeling, such as love or thanks, into what you do or make.
    mistake:
      wrong: 砂糖[さとう] を 込[こ]めて、ケーキ を 作[つく]った。
      right: 心[こころ] を 込[こ]めて、ケーキ を 作[つく]った。
      why: The pattern takes feelings, not ingredients.
    neighbour:
      〜を 入[い]れて: を 入[い]れて is for physical things.
    examples:
      - 感謝[かんしゃ] <を 込[こ]めて>、両親[りょうしん] に 花束[はなたば] を 贈[おく]った。: I gave my parents a bouquet with heartfelt thanks.
      - 母[はは] は 愛情[あいじょう] <を 込[こ]めて> 私[わたし]たち を 育[そだ]てた。: My mother raised us with all her love.
      - 二人[ふたり] の ため に、心[こころ] <を 込[こ]めて> 歌[うた]います。: I will sing for the couple with all my heart.
    exercises:
      - choose:
          お礼[れい] の 気持[きも]ち を <込[こ]めて>、手紙[てがみ] を 書[か]いた。: I wrote the letter with heartfelt gratitude.
        wrong:
          中心[ちゅうしん] で: 中心[ちゅうしん] means "centre".
          隠[かく]して: 隠[かく]して means "hiding".
      - choose:
          心[こころ] <を> 込[こ]めて 作[つく]った 料理[りょうり] です。: This is a dish that I made with all my heart.
        wrong:
          が: The feeling is the object of 込[こ]める.
          で: The feeling is the object of 込[こ]める.
      - order:
          <お祝[いわ]い の / 気持[きも]ち を / 込[こ]めて> 拍手[はくしゅ]した。: We applauded with heartfelt congratulations.
      - spot:
          愛情[あいじょう] を <込[こ]めて> 名前[なまえ] を 呼[よ]んだ。: I called her name with love.
        error: 混[こ]んで
        why: 混[こ]む means "to be crowded".
  mono-da-recall:
    means: used to (fond memory) | dulu sering | ခဲ့ဖူးတာပေါ့ (လွမ်းဆွတ်)
    formation: た form + もの だ
    explain: た もの だ looks back with feeling on something that you often did long ago. It often comes with よく. It is not used for something that happened only once.
    mistake:
      wrong: 昨日[きのう] 一度[いちど] だけ 川[かわ] で 泳[およ]いだ もの だ。
      right: 昔[むかし] は よく 川[かわ] で 泳[およ]いだ もの だ。
      why: The pattern recalls a habit of long ago.
    neighbour:
      〜た こと が ある: た こと が ある says that it happened at least once, without nostalgia.
    examples:
      - 幼[おさな]い ころ は、よく 姉[あね] と けんか を し<た もの だ>。: When I was little, I used to quarrel with my sister a lot.
      - 当時[とうじ] は 正月[しょうがつ] に 親戚[しんせき] が 集[あつ]まっ<た もの です>。: In those days the relatives used to gather at New Year.
      - 祖母[そぼ] は よく 昔[むかし] の 話[はなし] を して くれ<た もの だ>。: My grandmother used to tell me stories of the old days.
    exercises:
      - choose:
          少年[しょうねん] の ころ は、よく 木[き] に <登[のぼ]った> もの だ。: As a boy I used to climb trees a lot.
        wrong:
          登[のぼ]る: The dictionary form states a general truth.
          登[のぼ]って: もの cannot follow the て form.
      - choose:
          若[わか]い ころ は、朝[あさ] まで 踊[おど]った <もの> だ。: When I was young, I used to dance until morning.
        wrong:
          ところ: た ところ means "have just done".
          ばかり: た ばかり means "only recently did".
      - type:
          昔[むかし] は よく 父[ちち] と 釣[つ]り に <行[い]った> もの だ。: I used to go fishing with my father a lot.
        from: 行[い]く
        why: A memory takes the た form.
      - spot:
          学生[がくせい] の ころ は よく この 店[みせ] で <食[た]べた> もの だ。: As a student I used to eat here a lot.
        error: 食[た]べて
        why: Use the た form before もの だ.
  koto-ka:
    means: how very …! | betapa | ဘယ်လောက်တောင် … လိုက်သလဲ
    forms: どんなに
    formation: どんなに, どれ ほど or 何度[なんど] + plain form + こと か
    explain: This is an exclamation, not a question. It says that a feeling or number is too great to measure. It needs a question word, and is common in letters and speeches.
    mistake:
      wrong: とても うれしかった こと か。
      right: どんなに うれしかった こと か。
      why: こと か needs a question word such as どんなに.
    neighbour:
      〜なあ: なあ is an everyday sigh of feeling. こと か is dramatic.
    examples:
      - 孫[まご] の 誕生[たんじょう] を どんなに 待[ま]った <こと か>。: How I waited for the birth of my grandchild!
      - 一人[ひとり] で 三人[さんにん] を 育[そだ]てて、母[はは] は どんなに 苦労[くろう]した <こと か>。: How my mother must have struggled, raising three alone!
      - 国[くに] へ 帰[かえ]りたい と、何度[なんど] 思[おも]った <こと か>。: How many times I wished I could go home!
    exercises:
      - choose:
          無事[ぶじ] だ と 聞[き]いて、<どんなに> 安心[あんしん]した こと か。: How relieved I was to hear that you were safe!
        wrong:
          たとえ: たとえ goes with て も.
          必[かなら]ずしも: 必[かなら]ずしも goes with a negative.
      - choose:
          家族[かぞく] に 会[あ]えたら、どんなに うれしい <こと> か。: How happy I would be if I could see my family!
        wrong:
          ふり: ふり is pretending.
          つもり: つもり is an intention.
      - type:
          あの 時[とき]、どんなに <寂[さび]しかった> こと か。: How lonely I was then!
        from: 寂[さび]しい
        also: さみしかった
        why: A past feeling takes the plain past.
      - spot:
          育児[いくじ] が どんなに 大変[たいへん] <な> こと か。: How hard childcare is!
        error: だ
        why: A な-adjective takes な before こと.
  ta-kiri:
    means: did, and nothing since | sejak itu tidak lagi | ပြီးကတည်းက နောက်ထပ် မ…တော့
    formation: た form + きり
    explain: た きり says that something happened and the expected next step never came. A negative usually follows. In speech it often becomes っきり.
    mistake:
      wrong: 兄[あに] は 朝[あさ] 出[で]かけた きり、すぐ 帰[かえ]って きた。
      right: 兄[あに] は 朝[あさ] 出[で]かけた きり、帰[かえ]って こない。
      why: After きり, the expected thing does not happen.
    neighbour:
      〜た まま: まま is an unchanged state. きり stresses that it was the last time.
    examples:
      - 長男[ちょうなん] は 海外[かいがい] へ 行[い]っ<た きり>、連絡[れんらく] が ない。: Our eldest son went abroad and we have heard nothing since.
      - いとこ とは 結婚式[けっこんしき] で 会[あ]っ<た きり> だ。: I saw my cousin at the wedding and not since.
      - 朝[あさ] パン を 食[た]べ<た きり>、何[なに] も 食[た]べて いない。: I had bread this morning and have eaten nothing since.
    exercises:
      - choose:
          この 着物[きもの] は 一度[いちど] <着[き]た> きり だ。: I wore this kimono once and never since.
        wrong:
          着[き]る: きり follows the た form.
          着[き]て: きり follows the た form.
      - choose:
          弟[おとうと] は 部屋[へや] に 入[はい]った <きり>、出[で]て こない。: My brother went into his room and hasn't come out since.
        wrong:
          以来[いらい]: 以来[いらい] follows the て form.
          次第[しだい]: 次第[しだい] follows a stem.
      - type:
          彼[かれ] は 本[ほん] を <借[か]りた> きり、返[かえ]さない。: He borrowed the book and has never returned it.
        from: 借[か]りる
        why: Use the た form before きり.
      - order:
          実家[じっか] には <去年[きょねん] / 帰[かえ]った / きり / だ>。: I went home last year and haven't been since.
  to-tomo-ni:
    means: together with; along with | bersama; seiring | နဲ့အတူ
    forms: ともに
    formation: noun or dictionary form + と ともに
    explain: With a person, と ともに is a formal と 一緒[いっしょ] に. With a change or event, it means that something else comes along with it. It suits speeches and writing.
    mistake:
      wrong: 家族[かぞく] を ともに 新[あたら]しい 年[とし] を 祝[いわ]う。
      right: 家族[かぞく] と ともに 新[あたら]しい 年[とし] を 祝[いわ]う。
      why: The companion is marked with と.
    neighbour:
      〜に つれて: に つれて is only for gradual change. と ともに also covers companions and single moments.
    examples:
      - これから の 人生[じんせい] を 妻[つま] <と ともに> 歩[ある]いて いきます。: I will walk the rest of my life together with my wife.
      - 子供[こども] の 成長[せいちょう] <と ともに>、家[いえ] が 狭[せま]く なった。: As the children grew, the house became cramped.
      - 音楽[おんがく] <と ともに>、花嫁[はなよめ] が 入場[にゅうじょう]した。: The bride made her entrance along with the music.
    exercises:
      - choose:
          時代[じだい] と <ともに>、結婚式[けっこんしき] も 変[か]わって きた。: Weddings have changed along with the times.
        wrong:
          したら: と したら means "supposing".
          して も: と して も means "even supposing".
      - choose:
          手紙[てがみ] <と> ともに、写真[しゃしん] が 届[とど]いた。: A photo arrived along with the letter.
        wrong:
          の: ともに follows と.
          に: ともに follows と.
      - order:
          <大切[たいせつ] な / 仲間[なかま] / と / ともに> 働[はたら]きたい。: I want to work together with valued colleagues.
      - spot:
          年[とし] を <取[と]る> と ともに、故郷[こきょう] が 恋[こい]しく なる。: As I grow older, I come to miss my home town.
        error: 取[と]って
        why: A verb before と ともに is in the dictionary form.
passages:
  brides-letter:
    title: The bride's letter | Surat pengantin wanita | သတို့သမီးရဲ့ စာ
    lines:
      - ¶ お母[かあ]さん へ。: Dear Mum,
      - 私[わたし] が 幼[おさな]い 時[とき] に お父[とう]さん が 亡[な]くなって 以来[いらい]、一人[ひとり] で 私[わたし]たち 姉妹[しまい] を 育[そだ]てて くれました ね。: Ever since Dad died when I was little, you raised us sisters on your own.
      - ¶ 当時[とうじ] の 私[わたし] は、末[すえ]っ子[こ] の 妹[いもうと] ばかり かわいがられて いる と 思[おも]って、よく 泣[な]いた もの です。: In those days I often used to cry, thinking that you doted only on my sister, the youngest.
      - 高校[こうこう] の 時[とき] には、けんか を して 家[いえ] を 飛[と]び出[だ]した きり、朝[あさ] まで 帰[かえ]らなかった こと も ありました。: In high school I once stormed out after a quarrel and didn't come back until morning.
      - あの 夜[よる]、お母[かあ]さん は どんなに 心配[しんぱい]した こと か。: How you must have worried that night!
      - でも、帰[かえ]った 私[わたし] を 怒[おこ]らず に、黙[だま]って 抱[だ]いて くれました。: But when I came home you did not scold me. You held me without a word.
      - その 服[ふく] が 雨[あめ] で 冷[つめ]たかった ので、ずっと 外[そと] で 探[さが]して くれて いた の だ と 分[わ]かりました。: Your clothes were cold with rain, so I knew that you had been out looking for me all that time.
      - あの 日[ひ] から、お母[かあ]さん の 愛情[あいじょう] を 疑[うたが]った こと は ありません。: Since that day I have never doubted your love.
      - ¶ これから は 夫[おっと] と ともに、温[あたた]かい 家庭[かてい] を 作[つく]ります。: From now on I will make a warm home together with my husband.
      - 感謝[かんしゃ] を 込[こ]めて、この 花束[はなたば] を 贈[おく]ります。: I give you this bouquet with heartfelt thanks.
    questions:
      - ask: 子供[こども] の ころ、花嫁[はなよめ] が よく 泣[な]いた の は なぜ です か。
        right: 妹[いもうと] だけ が 大切[たいせつ] に されて いる と 思[おも]った から
        wrong:
          - 亡[な]くなった 父親[ちちおや] が 恋[こい]しかった から
          - 母親[ははおや] が 朝[あさ] まで 帰[かえ]らなかった から
          - 妹[いもうと] と けんか を して、怒[おこ]られた から
        evidence: 3
      - ask: 母親[ははおや] が 外[そと] で 探[さが]して いた こと が、なぜ 分[わ]かりました か。
        right: 母親[ははおや] の 服[ふく] が ぬれて いた から
        wrong:
          - 妹[いもうと] が 教[おし]えて くれた から
          - 母親[ははおや] が 泣[な]いて 話[はな]した から
          - 帰[かえ]った 時[とき]、誰[だれ] も いなかった から
        evidence: 7
dialogues:
  old-photo:
    title: A wedding photo | Foto pernikahan | မင်္ဂလာဆောင် ဓာတ်ပုံ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、この 写真[しゃしん] の 花嫁[はなよめ] さん は 奥[おく]さん です か。かわいらしい 方[かた] です ね。: Mr Aoki, is the bride in this photo your wife? She looks so sweet.
      - (aoki) ああ。山[やま] の 宿[やど] の 長女[ちょうじょ] で ね。顔[かお] が 見[み]たくて、用[よう] も ない のに 毎週[まいしゅう] 通[かよ]った もの だ。: Yes. She was the eldest daughter at a mountain inn. I used to go every week with no business there, just to see her face.
      - (ani) 隣[となり] の 方[かた]、奥[おく]さん に そっくり です ね。: The woman next to her looks exactly like her.
      - (aoki) 双子[ふたご] の 妹[いもうと] だ よ。実[じつ]は、心[こころ] を 込[こ]めて 書[か]いた 手紙[てがみ] を、間違[まちが]えて 妹[いもうと] の ほう に 渡[わた]して しまって ね。: Her twin sister. Actually, I poured my heart into a letter and gave it to the sister by mistake.
      - (ani) えっ！ それで どう なった んです か。: What! And what happened?
      - (aoki) 妹[いもうと] が 笑[わら]って 届[とど]けて くれた。だが、妻[つま] は 「私[わたし] の 顔[かお] も 分[わ]からない の」 と 言[い]った きり、一週間[いっしゅうかん] 話[はな]して くれなかった。: The sister laughed and delivered it. But my wife said, "You don't even know my face?" and didn't speak to me for a week.
      - (ani) でも、結婚[けっこん]できて よかった です ね。: But I'm glad you got to marry her.
      - (aoki) 一生[いっしょう] 間違[まちが]えない と 誓[ちか]った から ね。結婚[けっこん]して 以来[いらい]、間違[まちが]えた の は たった 二回[にかい] だ。: That's because I vowed never to mix them up as long as I lived. And ever since we married, I've done it a mere twice.
    questions:
      - ask: 奥[おく]さん が 怒[おこ]った の は なぜ です か。
        right: 青木[あおき] さん が 妹[いもうと] と 間違[まちが]えた から
        wrong:
          - 妹[いもうと] が 手紙[てがみ] を 届[とど]けなかった から
          - 青木[あおき] さん が 用[よう] も なく 宿[やど] に 来[き]た から
          - 青木[あおき] さん が 一週間[いっしゅうかん] 来[こ]なかった から
        evidence: 6
      - ask: 青木[あおき] さん は 誓[ちか]った こと を 守[まも]れました か。
        right: 結婚[けっこん] の 後[あと] も 間違[まちが]えて、守[まも]れなかった
        wrong:
          - 一度[いちど] も 間違[まちが]えず、ずっと 守[まも]れた
          - 妹[いもうと] に 会[あ]わない ように して、守[まも]れた
          - 手紙[てがみ] を 書[か]く の を やめて、守[まも]れなかった
        evidence: 8
checked: 三百年[さんびゃくねん] 何[なん] 方[かた] 一週間[いっしゅうかん] 後[あと]
