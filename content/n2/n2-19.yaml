words:
  儀式:
    - rite | ritual | ထုံးတမ်း အခမ်းအနား
    - 神社[じんじゃ] で 結婚[けっこん] の 儀式[ぎしき] が 行[おこな]われた。: The marriage rite was held at a shrine.
  子孫:
    - descendants | keturunan | သားစဉ်မြေးဆက်
    - この 美[うつく]しい 森林[しんりん] を 子孫[しそん] に 残[のこ]したい。: We want to leave this beautiful forest to our descendants.
  宴会:
    - banquet | jamuan | စားသောက်ပွဲ
    - 夜[よる] の 宴会[えんかい] で、 みんな 飲[の]んだり 歌[うた]ったり した。: At the evening banquet everyone drank and sang.
  授かる:
    - to be blessed with | dikaruniai | ဆုအဖြစ် ရရှိသည်
    - 結婚[けっこん]して 五年[ごねん] で、 子供[こども] を 授[さず]かった。: After five years of marriage we were blessed with a child.
  夫妻:
    - Mr and Mrs | suami istri (hormat) | ဇနီးမောင်နှံ
    - 式[しき] に 社長[しゃちょう] ご 夫妻[ふさい] を 招待[しょうたい]した。: We invited the president and his wife to the ceremony.
  新婚:
    - newly married | pengantin baru | ညားခါစ
    - 二人[ふたり] は 先月[せんげつ] 式[しき] を 挙[あ]げた ばかり の 新婚[しんこん] だ。: They are newlyweds who held their ceremony only last month.
  厳か:
    - solemn | khidmat | ခမ်းနား တည်ငြိမ်သော
    - 式[しき] は 厳[おごそ]か な 雰囲気[ふんいき] の 中[なか] で 始[はじ]まった。: The ceremony began in a solemn atmosphere.
  姓:
    - surname (formal) | nama keluarga (resmi) | မျိုးရိုးအမည် (ရုံးသုံး)
    - 結婚[けっこん]して、 妻[つま] の 姓[せい] に 変[か]えた。: On marrying, I changed to my wife's surname.
  祖先:
    - ancestors | leluhur | ဘိုးဘေး
    - 私[わたし] の 祖先[そせん] は 二百年[にひゃくねん] 前[まえ] に この 村[むら] に 来[き]た。: My ancestors came to this village two hundred years ago.
  葬式:
    - funeral | upacara pemakaman | အသုဘ
    - 黒[くろ]い 服[ふく] を 着[き]て、 祖父[そふ] の 葬式[そうしき] に 出[で]た。: I wore black to my grandfather's funeral.
  嫁ぐ:
    - to marry into a family | menikah (masuk keluarga suami) | ယောက္ခမအိမ်သို့ လိုက်နေသည်
    - 姉[あね] は 北海道[ほっかいどう] の 農家[のうか] に 嫁[とつ]いだ。: My sister married into a farming family in Hokkaido.
  父母:
    - father and mother | ayah dan ibu | အဖေနှင့် အမေ
    - 入学[にゅうがく] の 式[しき] には 生徒[せいと] の 父母[ふぼ] も 出席[しゅっせき]する。: Pupils' fathers and mothers also attend the entrance ceremony.
  めい:
    - niece | keponakan perempuan | တူမ
    - 兄[あに] に 娘[むすめ] が 生[う]まれて、 私[わたし] に めい が できた。: My brother had a daughter, so I now have a niece.
  幼児:
    - small child | balita | ကလေးငယ်
    - 小学校[しょうがっこう] に 入[はい]る 前[まえ] の 幼児[ようじ] は 無料[むりょう] です。: Small children below school age go free.
  共に:
    - together (formal) | bersama-sama | အတူတကွ
    - 二人[ふたり] は 五十年[ごじゅうねん]、 共[とも]に 歩[ある]いて きた。: They have walked through fifty years together.
  幼稚園:
    - kindergarten | taman kanak-kanak | မူကြိုကျောင်း
    - 四歳[よんさい] の 息子[むすこ] は 幼稚園[ようちえん] に 通[かよ]って いる。: My four-year-old son goes to kindergarten.
  親類:
    - relatives | sanak saudara | ဆွေမျိုး
    - 正月[しょうがつ] には 親類[しんるい] が 祖母[そぼ] の 家[いえ] に 集[あつ]まる。: At New Year the relatives gather at my grandmother's.
  名字:
    - family name | nama keluarga | မိသားစု နာမည်
    - ミャンマー の 人[ひと] には 普通[ふつう]、 名字[みょうじ] が ない。: People from Myanmar usually have no family name.
  盛大:
    - grand | meriah | စည်ကား သိုက်မြိုက်သော
    - 三百人[さんびゃくにん] を 招[まね]いて、 盛大[せいだい] な パーティー を 開[ひら]いた。: They held a grand party with three hundred guests.
  継ぐ:
    - to succeed to | meneruskan (usaha) | ဆက်ခံသည်
    - 長男[ちょうなん] が 父[ちち] の 店[みせ] を 継[つ]いだ。: The eldest son took over his father's shop.
  生涯:
    - lifetime | sepanjang hayat | တစ်သက်တာ
    - 今日[きょう] の こと は 生涯[しょうがい] 忘[わす]れません。: I will remember today all my life.
  命日:
    - anniversary of a death | hari peringatan wafat | ကွယ်လွန်သည့် နှစ်ပတ်လည်နေ့
    - 毎年[まいとし]、 父[ちち] の 命日[めいにち] に お 寺[てら] へ 行[い]く。: Every year I go to the temple on the anniversary of my father's death.
  墓:
    - grave | makam | အုတ်ဂူ
    - 祖父[そふ] は 丘[おか] の 上[うえ] の 墓[はか] に 眠[ねむ]って いる。: My grandfather rests in a grave on the hill.
  祝福:
    - blessing; good wishes | restu | ကောင်းချီးပေးခြင်း
    - みんな が 拍手[はくしゅ] で 二人[ふたり] の 結婚[けっこん] を 祝福[しゅくふく]した。: Everyone blessed their marriage with applause.
  行事:
    - regular event | acara rutin | ပွဲလမ်း အစီအစဉ်
    - 花見[はなみ] は 春[はる] の 大切[たいせつ] な 行事[ぎょうじ] だ。: Blossom viewing is an important spring event.
  形式:
    - form; formality | bentuk; formalitas | ပုံစံ; ထုံးနည်း
    - 形式[けいしき] より 気持[きも]ち を 大切[たいせつ] に した 式[しき] だった。: It was a ceremony that valued feeling over form.
  養う:
    - to provide for | menafkahi | ကျွေးမွေး စောင့်ရှောက်သည်
    - 母[はは] は 働[はたら]いて、 三人[さんにん] の 子供[こども] を 養[やしな]った。: My mother worked and provided for three children.
  和服:
    - Japanese dress | pakaian tradisional Jepang | ဂျပန်ရိုးရာ ဝတ်စုံ
    - 祖母[そぼ] は 和服[わふく] に 金色[きんいろ] の 帯[おび] を 締[し]めた。: My grandmother wore Japanese dress with a gold sash.
  きずな:
    - bond | ikatan batin | သံယောဇဉ်ကြိုး
    - 苦労[くろう] を 乗[の]り越[こ]えて、 家族[かぞく] の きずな が 強[つよ]く なった。: Overcoming hardship strengthened the family's bond.
  恩:
    - debt of gratitude | budi | ကျေးဇူးတရား
    - 育[そだ]てて くれた 親[おや] に 恩[おん] を 返[かえ]したい。: I want to repay my debt to the parents who raised me.
  ささやか:
    - small and modest | sederhana | အကျဉ်းချုံး ရိုးရှင်းသော
    - 家族[かぞく] だけ で ささやか な お祝[いわ]い を した。: We had a modest celebration with just the family.
  同居:
    - living together | tinggal serumah | တစ်အိမ်တည်း အတူနေခြင်း
    - 去年[きょねん] から 夫[おっと] の 両親[りょうしん] と 同居[どうきょ]して いる。: We have lived with my husband's parents since last year.
  相続:
    - inheritance | pewarisan | အမွေဆက်ခံခြင်း
    - 父[ちち] が 亡[な]くなり、 兄[あに] が 土地[とち] を 相続[そうぞく]した。: My father died, and my brother inherited the land.
  見届ける:
    - to see through to the end | menyaksikan sampai akhir | အဆုံးထိ စောင့်ကြည့်သည်
    - 孫[まご] の 成長[せいちょう] を 最後[さいご] まで 見届[みとど]けたい。: I want to live to see my grandchild fully grown.
  プロポーズ:
    - marriage proposal | lamaran | လက်ထပ်ခွင့် တောင်းခြင်း
    - 指輪[ゆびわ] を 渡[わた]して、 恋人[こいびと] に プロポーズした。: I gave my partner a ring and proposed.
  新郎:
    - bridegroom | mempelai pria | သတို့သား
    - 白[しろ]い スーツ の 新郎[しんろう] が 花嫁[はなよめ] を 待[ま]って いる。: The groom, in a white suit, is waiting for the bride.
  遺族:
    - bereaved family | keluarga yang berduka | ကျန်ရစ်သူ မိသားစု
    - 葬式[そうしき] の 最後[さいご] に、 遺族[いぞく] が あいさつ を した。: At the end of the funeral, the bereaved family spoke.
  供養:
    - prayers for the dead | doa bagi arwah | ကွယ်လွန်သူအတွက် ကုသိုလ်ပြုခြင်း
    - お 寺[てら] で 亡[な]くなった 祖母[そぼ] を 供養[くよう]する。: We hold prayers for my late grandmother at the temple.
  来賓:
    - guest of honour | tamu kehormatan | ဂုဏ်သရေရှိ ဧည့်သည်
    - 市長[しちょう] が 来賓[らいひん] として 式[しき] に 出席[しゅっせき]した。: The mayor attended the ceremony as a guest of honour.
  祝辞:
    - congratulatory speech | pidato ucapan selamat | ဂုဏ်ပြု မိန့်ခွန်း
    - 新郎[しんろう] の 上司[じょうし] が 祝辞[しゅくじ] を 述[の]べた。: The groom's boss gave a congratulatory speech.
  釣り合う:
    - to be well matched | sepadan | လိုက်ဖက်ညီသည်
    - この 安[やす]い 靴[くつ] は 立派[りっぱ] な ドレス と 釣[つ]り合[あ]わない。: These cheap shoes do not match up to the fine dress.
  祝日:
    - public holiday | hari libur nasional | အများပြည်သူ ရုံးပိတ်ရက်
    - 明日[あした] は 祝日[しゅくじつ] で、 銀行[ぎんこう] は 休[やす]み だ。: Tomorrow is a public holiday, so the banks are shut.
  喜ばしい:
    - gratifying | menggembirakan | ဝမ်းမြောက်ဖွယ်
    - お 子[こ] さん の 誕生[たんじょう] は、 本当[ほんとう] に 喜[よろこ]ばしい こと です。: The birth of your child is truly gratifying news.
  香典:
    - condolence money | uang duka | နာရေး ကူငွေ
    - 葬式[そうしき] の 受付[うけつけ] で 香典[こうでん] を 渡[わた]した。: I handed over condolence money at the funeral reception desk.
  婦人:
    - lady | wanita dewasa | အမျိုးသမီးကြီး
    - 上品[じょうひん] な 婦人[ふじん] が 隣[となり] の 席[せき] に 座[すわ]った。: An elegant lady sat in the next seat.
  はるばる:
    - all the way | jauh-jauh | အဝေးကြီးမှ တကူးတက
    - 両親[りょうしん] が インドネシア から はるばる 来[き]て くれた。: My parents came all the way from Indonesia.
  新婦:
    - bride | mempelai wanita | သတို့သမီး
    - 新婦[しんぷ] の 白[しろ]い ドレス が とても きれい だ。: The bride's white dress is very beautiful.
  女房:
    - the wife (casual) | bini | မိန်းမ (ကိုယ့်ဇနီး)
    - うち の 女房[にょうぼう] とは 結婚[けっこん]して 三十年[さんじゅうねん] だ。: The wife and I have been married thirty years.
  仲人:
    - go-between | perantara pernikahan | အောင်သွယ်
    - 二人[ふたり] を 紹介[しょうかい]した 先生[せんせい] が 仲人[なこうど] を 務[つと]めた。: The teacher who introduced them served as go-between.
  供える:
    - to place as an offering | mempersembahkan | ကပ်လှူ ပူဇော်သည်
    - 母[はは] の 墓[はか] に 花[はな] を 供[そな]えた。: I placed flowers on my mother's grave.
  一人っ子:
    - only child | anak tunggal | တစ်ဦးတည်းသော သားသမီး
    - 私[わたし] は 一人[ひとり]っ子[こ] で、 兄弟[きょうだい] が いない。: I am an only child, with no brothers or sisters.
  義理:
    - in-law; social duty | hubungan semenda; kewajiban sosial | အိမ်ထောင်ရေးအရ တော်စပ်မှု; လူမှုဝတ္တရား
    - 妻[つま] の 母[はは]、 つまり 義理[ぎり] の 母[はは] と 旅行[りょこう]した。: I travelled with my wife's mother, that is, my mother-in-law.
  肉親:
    - blood relative | keluarga sedarah | သွေးရင်းသားရင်း
    - 両親[りょうしん] が 亡[な]くなり、 肉親[にくしん] は 妹[いもうと] だけ だ。: With my parents dead, my sister is my only blood relative.
  通夜:
    - wake | malam persemayaman | အသုဘ ညစောင့်ခြင်း
    - 今夜[こんや] が 通夜[つや] で、 明日[あした] が 葬式[そうしき] です。: The wake is tonight and the funeral tomorrow.
  円満:
    - harmonious | rukun | သင့်မြတ် အေးချမ်းသော
    - けんか の ない 円満[えんまん] な 家庭[かてい] を 作[つく]りたい。: I want to make a harmonious home with no quarrels.
  年配:
    - getting on in years | berumur | အသက်အရွယ် ရသော
    - バス で 年配[ねんぱい] の 男性[だんせい] に 席[せき] を 譲[ゆず]った。: I gave up my seat on the bus to an older man.
  弔う:
    - to mourn (with rites) | melayat; mendoakan yang wafat | ဝမ်းနည်း ဂါရဝပြုသည်
    - 災害[さいがい] で 亡[な]くなった 人々[ひとびと] を 静[しず]か に 弔[とむら]う。: We quietly mourn those who died in the disaster.
  身内:
    - close family | keluarga dekat | မိသားစု အရင်းအချာ
    - 葬式[そうしき] は 客[きゃく] を 呼[よ]ばず、 身内[みうち] だけ で 行[おこな]った。: The funeral was held with close family only and no guests.
  夫人:
    - wife (of a notable) | nyonya | ကတော်
    - 大統領[だいとうりょう] が 夫人[ふじん] と 日本[にほん] を 訪[おとず]れた。: The president visited Japan with his wife.
  遺言:
    - last will | wasiat | သေတမ်းစာ
    - 祖父[そふ] の 遺言[ゆいごん] に 従[したが]って、 財産[ざいさん] を 分[わ]けた。: We divided the estate according to my grandfather's will.
kanji:
  肩:
    - shoulder | bahu | ပခုံး
    - Home late under the <moon> with full hands, you open the <door> with your <shoulder>.
  操:
    - operate | mengoperasikan | ထိန်းကျောင်း
    - To lift <goods> into a <tree>, you need a steady <hand> to <operate> the crane.
  眠:
    - sleep | tidur | အိပ်
    - At night all the <citizens> shut every <eye> and <sleep>.
  宙:
    - space | antariksa | အာကာသပြင်
    - The <reason> you climb onto the <roof> at night is to gaze into <space>.
  療:
    - heal | menyembuhkan | ကုသ
    - A <bonfire> warms the <sickbed> to help the patient <heal>.
  授:
    - grant | menganugerahkan | ချီးမြှင့်
    - Hold out your <hand> to <receive> what the teacher will <grant>.
  妻:
    - wife | istri | ဇနီး
    - The <woman> with a ring on one of her <ten> <fingers> is his <wife>.
  婚:
    - marriage | pernikahan | ထိမ်းမြား
    - A <woman> joins a new <clan> as the <sun> sets on the day of her <marriage>.
  姓:
    - surname | nama keluarga | မျိုးရိုးအမည်
    - A <woman> gives you <life>, and with it comes a <surname>.
  祖:
    - ancestor | leluhur | ဘိုးဘေး
    - At the <altar> you thank your parents and, <moreover>, each <ancestor>.
  幼:
    - very young | belia | ငယ်ရွယ်
    - With only the <power> to snap a <short thread>, she must be <very young>.
  供:
    - offer | mempersembahkan | ပူဇော်
    - A <person> brings both hands <together> to <offer> a gift.
  婦:
    - lady | wanita dewasa | အမျိုးသမီးကြီး
    - A <woman> with a <cover> over her hair and a lace <cloth> in her <fingers> is every inch a <lady>.
grammar:
  sue-ni:
    means: after much | setelah melalui (proses panjang) | အကြာကြီး … ပြီးနောက် နောက်ဆုံးမှာ
    forms: 末[すえ]
    formation: past form, or noun + の, + 末[すえ] に
    explain: Gives the final outcome of a long or difficult process. The outcome may be good or bad. It is not used after a brief, simple action.
    mistake:
      wrong: よく 考[かんが]える 末[すえ] に、 決[き]めた。
      right: よく 考[かんが]えた 末[すえ] に、 決[き]めた。
      why: The process is over, so use the past form.
    neighbour:
      〜あげく: あげく leads to a disappointing end; 末[すえ] に is neutral and suits speeches.
    examples:
      - 二人[ふたり] は 十年[じゅうねん] の 交際[こうさい] の <末[すえ] に> 結婚[けっこん]した。: They married after ten years of courtship.
      - 悩[なや]んだ <末[すえ] に>、 父[ちち] の 店[みせ] を 継[つ]ぐ こと に した。: After much agonising, I decided to take over my father's shop.
      - 話[はな]し合[あ]った <末[すえ] に>、 相続[そうぞく] は 円満[えんまん] に 解決[かいけつ]した。: After long discussion, the inheritance was settled amicably.
    exercises:
      - choose:
          長[なが]い 治療[ちりょう] の <末[すえ] に>、 子供[こども] を 授[さず]かった。: After long treatment, we were blessed with a child.
        wrong:
          代[か]わり に: This means “instead of”.
          くせ に: This is a scornful “even though”.
      - choose:
          <迷[まよ]った> 末[すえ] に、 和服[わふく] を 選[えら]んだ。: After much wavering, I chose Japanese dress.
        wrong:
          迷[まよ]って: The て-form cannot modify a noun.
          迷[まよ]おう: The volitional cannot go here.
      - type:
          何度[なんど] も <相談[そうだん]した> 末[すえ] に、 同居[どうきょ] を 決[き]めた。: After many discussions, we decided to live together.
        from: 相談[そうだん]する
        why: Use the plain past before 末[すえ] に.
      - spot:
          苦労[くろう] <の> 末[すえ] に、 幸[しあわ]せ を つかんだ。: After much hardship, she found happiness.
        error: な
        why: A noun takes の before 末[すえ].
  ori-ni:
    means: on the occasion of | pada kesempatan | အခါအခွင့် ကြုံတဲ့အခါ
    forms: 折[おり]
    formation: plain form, or noun + の, + 折[おり] に
    explain: A courteous word for “when”, treating the time as a welcome opportunity. It is common in letters and speeches, and does not suit emergencies.
    mistake:
      wrong: 火事[かじ] の 折[おり] に、 すぐ 逃[に]げろ。
      right: 火事[かじ] の 時[とき] は、 すぐ 逃[に]げろ。
      why: 折[おり] does not suit an emergency or a blunt order.
    neighbour:
      〜際[さい] に: 際[さい] is businesslike and fits notices; 折[おり] is warm and personal.
    examples:
      - 静岡[しずおか] に いらっしゃった <折[おり] に>、 ぜひ お 寄[よ]り ください。: Do call on us when you come to Shizuoka.
      - 帰国[きこく] の <折[おり] に>、 祖先[そせん] の 墓[はか] を 訪[たず]ねた。: On the occasion of my trip home, I visited my ancestors' grave.
      - 先日[せんじつ] お 会[あ]い した <折[おり] に>、 ご 結婚[けっこん] の 話[はなし] を 伺[うかが]いました。: I heard about your marriage when we met the other day.
    exercises:
      - choose:
          次[つぎ] に 伺[うかが]う <折[おり] に>、 写真[しゃしん] を お 持[も]ち します。: I will bring the photos when I next visit.
        wrong:
          末[すえ] に: This marks the end of a long process.
          あまり: This gives an extreme feeling as a cause.
      - choose:
          <出張[しゅっちょう] の> 折[おり] に、 親類[しんるい] に 会[あ]った。: I saw my relatives on the occasion of a business trip.
        wrong:
          出張[しゅっちょう] な: A noun takes の.
          出張[しゅっちょう] を: を cannot link two nouns.
      - type:
          京都[きょうと] へ <行[い]った> 折[おり] に、 先生[せんせい] を 訪[たず]ねました。: When I went to Kyoto, I called on my teacher.
        from: 行[い]きました
        why: Use the plain past before 折[おり].
      - order:
          <めい の / 入学[にゅうがく] の / 折[おり] / に>、 時計[とけい] を 贈[おく]った。: I gave my niece a watch on the occasion of her starting school.
  ni-tsuke:
    means: whenever (I feel) | setiap kali (teringat) | တိုင်း (ခံစားမိတယ်)
    forms: つけ
    formation: dictionary form (見[み]る, 聞[き]く, 思[おも]う) + に つけ
    explain: Says that every time you see or hear something, a feeling or memory arises by itself. A deliberate action cannot follow.
    mistake:
      wrong: 駅[えき] へ 行[い]く に つけ、 パン を 買[か]う。
      right: 駅[えき] へ 行[い]く たび に、 パン を 買[か]う。
      why: Buying bread is an action, not a feeling that wells up.
    neighbour:
      〜たび に: たび に covers any repeated event; に つけ leads only to feelings and thoughts.
    examples:
      - この 写真[しゃしん] を 見[み]る <に つけ>、 父母[ふぼ] の 恩[おん] を 思[おも]う。: Whenever I see this photo, I think of what I owe my parents.
      - 遺族[いぞく] の 話[はなし] を 聞[き]く <に つけ>、 胸[むね] が 痛[いた]む。: Whenever I hear the bereaved speak, my heart aches.
      - 娘[むすめ] の 成長[せいちょう] を 思[おも]う <に つけ>、 喜[よろこ]ばしく 感[かん]じる。: Whenever I think how my daughter has grown, I feel glad.
    exercises:
      - choose:
          あの 歌[うた] を 聞[き]く <に つけ>、 故郷[こきょう] が 懐[なつ]かしく なる。: Whenever I hear that song, I long for home.
        wrong:
          に 先立[さきだ]って: This means “prior to”.
          に して も: This means “even granting that”.
      - choose:
          新婚[しんこん] の 二人[ふたり] を <見[み]る> に つけ、 昔[むかし] を 思[おも]い出[だ]す。: Whenever I see the newlyweds, I remember the old days.
        wrong:
          見[み]て: Use the dictionary form.
          見[み]よう: The volitional cannot take に つけ.
      - type:
          母[はは] の 手紙[てがみ] を <読[よ]む> に つけ、 涙[なみだ] が 出[で]る。: Whenever I read my mother's letter, tears come.
        from: 読[よ]みます
        why: Use the dictionary form before に つけ.
      - spot:
          災害[さいがい] の ニュース を 見[み]る <に> つけ、 きずな の 大切[たいせつ]さ を 感[かん]じる。: Whenever I see news of a disaster, I feel how much bonds matter.
        error: を
        why: The pattern is に つけ.
  koto-to-omoimasu:
    means: I am sure that you | saya yakin (Anda) tentu | လိမ့်မယ်လို့ ထင်ပါတယ် (ယဉ်ကျေးပုံ)
    formation: plain form (noun + の, な-adjective + な) + こと と 思[おも]います
    explain: Politely imagines another person's feelings or circumstances. It belongs to letters and speeches, often with さぞ. こと と 存[ぞん]じます is humbler still.
    mistake:
      wrong: ご 両親[りょうしん] も お 喜[よろこ]び な こと を 思[おも]います。
      right: ご 両親[りょうしん] も お 喜[よろこ]び の こと と 思[おも]います。
      why: お 喜[よろこ]び takes の, and こと is followed by と.
    neighbour:
      〜と 思[おも]います: Plain と 思[おも]います gives your opinion; adding こと shows consideration for the other person.
    examples:
      - はるばる いらっしゃって、 お 疲[つか]れ の <こと と 思[おも]います>。: Having come all this way, I am sure you are tired.
      - ご 家族[かぞく] も 安心[あんしん]された <こと と 思[おも]います>。: I am sure your family are relieved too.
      - 式[しき] の 準備[じゅんび] で お 忙[いそが]しい <こと と 思[おも]います>。: I am sure you are busy preparing for the ceremony.
    exercises:
      - choose:
          突然[とつぜん] の こと で、 驚[おどろ]かれた <こと と 思[おも]います>。: It was so sudden; I am sure you were shocked.
        wrong:
          こと に します: This announces your own decision.
          こと が あります: This reports a past experience.
      - choose:
          皆様[みなさま] も <ご存[ぞん]じ の> こと と 思[おも]います。: I am sure you all know.
        wrong:
          ご存[ぞん]じ だ: だ cannot come before こと.
          ご存[ぞん]じ を: を cannot link to こと.
      - spot:
          ご 遺族[いぞく] は さぞ つらかった こと <と> 思[おも]います。: I am sure it was very hard for the bereaved family.
        error: で
        why: What you imagine is marked with と.
      - order:
          お 二人[ふたり] は <明[あか]るい / 家庭[かてい] を / 作[つく]られる / こと と / 思[おも]います>。: I am sure the two of you will make a happy home.
  zujimai:
    means: never did in the end | akhirnya tak sempat | မလုပ်ဖြစ်ဘဲ ပြီးသွားတယ်
    forms: じまい
    formation: ない-form with ず in place of ない + じまい (する becomes せず)
    explain: Says that the chance passed without your doing something that you meant to do. It carries regret, and behaves like a noun.
    mistake:
      wrong: 結局[けっきょく]、 会[あ]えない じまい だった。
      right: 結局[けっきょく]、 会[あ]えず じまい だった。
      why: じまい follows ず, not ない.
    neighbour:
      〜ず に 済[す]む: ず に 済[す]む is relief at not having to; ず じまい is regret at never doing it.
    examples:
      - 祖父[そふ] には お礼[れい] を 言[い]え<ず じまい> だった。: I never did get to thank my grandfather.
      - 宴会[えんかい] は 人[ひと] が 多[おお]く、 新婦[しんぷ] と 話[はな]せ<ず じまい> だった。: The banquet was so crowded that I never got to talk to the bride.
      - せっかく 買[か]った 和服[わふく] も 着[き]<ず じまい> だ。: I never did wear the kimono that I went and bought.
    exercises:
      - choose:
          あの 婦人[ふじん] の 名字[みょうじ] は <聞[き]かず> じまい だった。: I never did ask that lady's family name.
        wrong:
          聞[き]かない: Use ず in place of ない.
          聞[き]いて: じまい needs the negative ず.
      - choose:
          遺言[ゆいごん] は 見[み]つからず <じまい> だった。: The will was never found in the end.
        wrong:
          がかり: This counts people or time.
          だらけ: This means “covered in”.
      - type:
          用意[ようい]した 祝辞[しゅくじ] は <読[よ]まず> じまい だった。: I never did read the speech I had prepared.
        from: 読[よ]む
        why: Replace the ない of the negative with ず.
      - order:
          忙[いそが]しくて、 <通夜[つや] には / 行[い]けず / じまい / だった>。: I was so busy that I never made it to the wake.
  te-orareru:
    means: is doing (respectful) | sedang (hormat) | နေပါတယ် (ရိုသေပုံ)
    formation: て-form + おられる
    explain: A respectful form of て いる, used of other people in formal speech and writing. Without られる, おる is humble and is used of yourself.
    mistake:
      wrong: 私[わたし] は 静岡[しずおか] に 住[す]んで おられます。
      right: 私[わたし] は 静岡[しずおか] に 住[す]んで おります。
      why: Never use a respectful form of yourself.
    neighbour:
      〜て いらっしゃる: This has the same meaning and is softer; て おられる is a little stiffer.
    examples:
      - 来賓[らいひん] の 皆様[みなさま] が 待[ま]っ<て おられます>。: The guests of honour are waiting.
      - 先生[せんせい] は 幼稚園[ようちえん] を 経営[けいえい]し<て おられる>。: My teacher runs a kindergarten.
      - ご 夫妻[ふさい] は うれしそう に 笑[わら]っ<て おられました>。: The couple were smiling happily.
    exercises:
      - choose:
          社長[しゃちょう] は 祝辞[しゅくじ] を 考[かんが]えて <おられます>。: The president is thinking about his speech. (Show him respect.)
        wrong:
          おります: This is humble, not respectful.
          まいります: This is a humble verb of movement.
      - choose:
          先生[せんせい] は 今[いま]、 ご 遺族[いぞく] と <話[はな]して> おられます。: The doctor is talking with the bereaved family now.
        wrong:
          話[はな]す: おられる follows the て-form.
          話[はな]した: The past form cannot take おられる.
      - type:
          夫人[ふじん] は 和服[わふく] を <着[き]て> おられた。: His wife was wearing Japanese dress.
        from: 着[き]る
        why: Use the て-form before おられる.
      - spot:
          私[わたし] は 両親[りょうしん] と 同居[どうきょ]して <おります>。: I live with my parents.
        error: おられます
        why: Speak of yourself with humble おります.
passages:
  speech:
    title: A speech for the bride | Pidato untuk mempelai wanita | သတို့သမီးအတွက် မိန့်ခွန်း
    lines:
      - ¶ お 二人[ふたり] の ご 結婚[けっこん] を、 心[こころ] から 祝福[しゅくふく] いたします。: I wish you both every blessing on your marriage.
      - 北海道[ほっかいどう] から はるばる いらっしゃった ご 両親[りょうしん] も、 安心[あんしん]された こと と 思[おも]います。: I am sure the parents, who have come all the way from Hokkaido, are relieved.
      - 私[わたし] は 新婦[しんぷ] と 共[とも]に さくらホーム で 働[はたら]いて いる アニ と 申[もう]します。: My name is Ani, and I work with the bride at Sakura Home.
      - ¶ 三年[さんねん] 前[まえ]、 私[わたし] は 国[くに] の 祖母[そぼ] を 亡[な]くしました。: Three years ago I lost my grandmother back home.
      - 葬式[そうしき] には 間[ま]に合[あ]わず、 最後[さいご] の お礼[れい] も 言[い]えず じまい でした。: I could not get back in time for the funeral, and never did say a last thank you.
      - その 折[おり] に、 新婦[しんぷ] は 何[なに] も 聞[き]かず、 一晩[ひとばん] 隣[となり] に いて くれました。: On that occasion the bride asked nothing and stayed beside me all night.
      - そして 今[いま] でも、 祖母[そぼ] の 命日[めいにち] に なる と、 私[わたし] の 机[つくえ] に ささやか な 花[はな] を 置[お]いて くれます。: Even now, on the anniversary, she leaves a few modest flowers on my desk.
      - その 花[はな] を 見[み]る に つけ、 肉親[にくしん] の いない 日本[にほん] にも 身内[みうち] が いる のだ と 感[かん]じます。: Whenever I see them, I feel that I have family even in Japan, where I have no blood relatives.
      - ¶ 新郎[しんろう] は、 半年[はんとし] 悩[なや]んだ 末[すえ] に プロポーズされた そう です。: I hear that the groom proposed after agonising for six months.
      - 一人[ひとり]っ子[こ] で、 ご 両親[りょうしん] の 店[みせ] を 継[つ]ぐ ため、 苦労[くろう] を かける の ではない か と 心配[しんぱい]して おられた のです。: As an only child who will take over his parents' shop, he was worried that he would bring her hardship.
      - でも、 ご 安心[あんしん] ください。: But please do not worry.
      - 新婦[しんぷ] は、 つらい 時[とき] に こそ そば に いて くれる 人[ひと] です。: The bride is someone who stays by you precisely when times are hard.
      - ¶ お 二人[ふたり] の きずな が 生涯[しょうがい] 続[つづ]く こと を 願[ねが]って、 私[わたし] の 祝辞[しゅくじ] と いたします。: I close my speech with the wish that your bond will last a lifetime.
    questions:
      - ask: アニ さん が 祖母[そぼ] の 話[はなし] を した の は なぜ です か。
        right: 新婦[しんぷ] が 人[ひと] を 支[ささ]えられる 人[ひと] だ と 伝[つた]える ため
        wrong:
          - 国[くに] に よって 葬式[そうしき] の 形式[けいしき] が 違[ちが]う と 伝[つた]える ため
          - 親[おや] には 早[はや]く お礼[れい] を 言[い]う べき だ と 伝[つた]える ため
          - 新婦[しんぷ] と 祖母[そぼ] が よく 似[に]て いる と 伝[つた]える ため
        evidence: 12
      - ask: 新郎[しんろう] が 悩[なや]んだ の は なぜ です か。
        right: 家[いえ] の 仕事[しごと] で 相手[あいて] が 苦労[くろう]する と 思[おも]った から
        wrong:
          - 両親[りょうしん] が 結婚[けっこん] に 反対[はんたい]して いた から
          - 店[みせ] を 継[つ]ぐ かどうか 決[き]められなかった から
          - 相手[あいて] が 北海道[ほっかいどう] に 帰[かえ]る と 思[おも]った から
        evidence: 10
dialogues:
  wake:
    title: What to say at a wake | Ucapan saat melayat | နာရေးမှာ ဘာပြောရမလဲ
    scene: home
    lines:
      - (min) 今夜[こんや]、 石川[いしかわ] さん の お父[とう]さん の 通夜[つや] に 行[い]きます。 香典[こうでん] は これ で いい です か。: Tonight I am going to the wake for Mr Ishikawa's father. Is this all right for the condolence money?
      - (ono) 金額[きんがく] は いい けど、 赤[あか] と 白[しろ] の 袋[ふくろ] は お祝[いわ]い の 物[もの] よ。 うち に ある 黒[くろ] と 白[しろ] の を あげる わ。: The amount is fine, but a red and white envelope is for celebrations. I will give you a black and white one that I have.
      - (min) 危[あぶ]ない ところ でした。 ご 遺族[いぞく] には 何[なに] を 話[はな]せば いい でしょう。: That was close. What should I say to the family?
      - (ono) 疲[つか]れて おられる から、 「お 悔[く]やみ 申[もう]し上[あ]げます」 だけ で いい の。 亡[な]くなった 理由[りゆう] は 聞[き]かない こと。: They will be tired, so just say, “My condolences.” Don't ask how he died.
      - (min) 前[まえ] に 伺[うかが]った 折[おり] に、 釣[つ]り に 誘[さそ]って くださった んです。 行[い]けず じまい でした。: When I visited once, he invited me fishing. I never did go.
      - (ono) その 話[はなし] は、 少[すこ]し 落[お]ち着[つ]いて から 手紙[てがみ] に 書[か]いたら？ 思[おも]い出[だ]す こと が 一番[いちばん] の 供養[くよう] よ。: Why not put that in a letter once things have settled? Remembering is the best prayer for the dead.
      - (min) そう します。 小野[おの] さん も、 ご 主人[しゅじん] の 写真[しゃしん] に 毎日[まいにち] お茶[ちゃ] を 供[そな]えて います ね。: I will. You place tea before your husband's photograph every day, don't you?
      - (ono) 本当[ほんとう] は お酒[さけ] が 好[す]き だった けど、 体[からだ] に 悪[わる]い から ね。: He really preferred sake, but it is bad for his health.
    questions:
      - ask: 男[おとこ]の人[ひと] は 通夜[つや] に 行[い]く 前[まえ] に 何[なに] を します か。
        right: 香典[こうでん] の 袋[ふくろ] を 替[か]える。
        wrong:
          - 香典[こうでん] の 金額[きんがく] を 増[ふ]やす。
          - 遺族[いぞく] に 手紙[てがみ] を 書[か]く。
          - 供[そな]える お酒[さけ] を 買[か]う。
        evidence: 2
      - ask: 今夜[こんや]、 遺族[いぞく] には どう する の が いい です か。
        right: 短[みじか]い あいさつ だけ を する。
        wrong:
          - 亡[な]くなった 理由[りゆう] を 尋[たず]ねる。
          - 釣[つ]り の 思[おも]い出[で] を 話[はな]す。
          - 温[あたた]かい お茶[ちゃ] を 勧[すす]める。
        evidence: 4
checked: 三百人[さんびゃくにん]
