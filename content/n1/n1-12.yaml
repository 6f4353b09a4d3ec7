words:
  豪快:
    - hearty; larger than life | lepas dan gagah | အားရပါးရ
    - 石川[いしかわ] さん は 大[おお]きな 声[こえ] で 豪快[ごうかい] に 笑[わら]う。: Mr Ishikawa has a loud, hearty laugh.
  忠実:
    - faithful | setia; taat | သစ္စာရှိသော
    - 彼[かれ] は 上司[じょうし] の 指示[しじ] に 忠実[ちゅうじつ] に 従[したが]う。: He follows his boss's instructions faithfully.
  敏感:
    - sensitive | peka | အာရုံခံစားလွယ်သော
    - 子供[こども] は 親[おや] の 気持[きも]ち に 敏感[びんかん] だ。: Children are sensitive to their parents' feelings.
  天才:
    - genius | genius | ပါရမီရှင်
    - 五歳[ごさい] で 曲[きょく] を 作[つく]る なんて、天才[てんさい] だ。: To compose at five, she must be a genius.
  口調:
    - tone of speech | nada bicara | လေသံ
    - 医師[いし] は 穏[おだ]やか な 口調[くちょう] で 説明[せつめい]した。: The doctor explained in a gentle tone.
  英雄:
    - hero | pahlawan | သူရဲကောင်း
    - 村[むら] を 救[すく]った 青年[せいねん] は 英雄[えいゆう] と 呼[よ]ばれた。: The young man who saved the village was called a hero.
  賢明:
    - wise; sensible | bijaksana | အမြော်အမြင်ရှိသော
    - 登山[とざん] を 中止[ちゅうし]した の は 賢明[けんめい] な 判断[はんだん] だった。: Calling off the climb was a wise decision.
  己:
    - oneself (literary) | diri sendiri | မိမိကိုယ်
    - 敵[てき] を 知[し]る 前[まえ] に、己[おのれ] の 弱[よわ]さ を 知[し]れ。: Before you know your enemy, know your own weakness.
  異性:
    - the opposite sex | lawan jenis | ဆန့်ကျင်ဘက်လိင်
    - 弟[おとうと] は 異性[いせい] の 前[まえ] では 緊張[きんちょう]する。: My brother gets nervous in front of the opposite sex.
  小柄:
    - of small build | bertubuh mungil | ကိုယ်လုံးသေးသော
    - 彼女[かのじょ] は 小柄[こがら] だ が、力[ちから] が 強[つよ]い。: She is small in build but strong.
  理性:
    - reason; rationality | akal sehat | ဆင်ခြင်တုံတရား
    - 怒[いか]り で 理性[りせい] を 失[うしな]って は いけない。: You must not lose your reason in anger.
  果敢:
    - bold; resolute | berani dan tegas | ရဲရင့်ပြတ်သားသော
    - 若[わか]い 選手[せんしゅ] が 強[つよ]い 相手[あいて] に 果敢[かかん] に 挑戦[ちょうせん]した。: The young player boldly took on a strong opponent.
  紳士:
    - gentleman | pria terhormat | လူကြီးလူကောင်း
    - 彼[かれ] は 誰[だれ] に 対[たい]して も 礼儀[れいぎ] 正[ただ]しい 紳士[しんし] だ。: He is a gentleman, courteous to everyone.
  手本:
    - model to follow | teladan | စံနမူနာ
    - 先輩[せんぱい] を 手本[てほん] に して 仕事[しごと] を 覚[おぼ]えた。: I learnt the job by taking my senior as a model.
  淡泊:
    - light (taste); detached | tawar; tak berambisi | အရသာပေါ့သော; တွယ်တာမှုနည်းသော
    - 父[ちち] は お金[かね] に 淡泊[たんぱく] で、貸[か]した こと も 忘[わす]れる。: My father is so detached about money that he forgets he has lent it.
  冷淡:
    - cold; indifferent | dingin; tak acuh | အေးစက်စက်
    - 相談[そうだん]した が、冷淡[れいたん] な 返事[へんじ] しか なかった。: I asked for advice but got only a cold reply.
  風格:
    - stately presence | wibawa | ခန့်ညားမှု
    - あの 職人[しょくにん] には 名人[めいじん] の 風格[ふうかく] が ある。: That craftsman has the presence of a master.
  奔放:
    - free-spirited | bebas lepas | အချုပ်အချယ်ကင်းသော
    - 叔母[おば] は 常識[じょうしき] に 縛[しば]られず、奔放[ほんぽう] に 生[い]きた。: My aunt lived as a free spirit, unbound by convention.
  寛容:
    - tolerant | toleran | သည်းခံနားလည်တတ်သော
    - 違[ちが]う 文化[ぶんか] に 寛容[かんよう] な 社会[しゃかい] で ありたい。: We want to be a society tolerant of other cultures.
  俺:
    - I (rough, male) | aku; gue (pria) | ငါ (ယောက်ျားသုံး)
    - 心配[しんぱい]する な。俺[おれ] に 任[まか]せろ。: Don't worry. Leave it to me.
  面影:
    - remembered likeness | bayangan rupa | ရုပ်ရည် အရိပ်အယောင်
    - 彼女[かのじょ] の 笑顔[えがお] には 母親[ははおや] の 面影[おもかげ] が ある。: There is a likeness of her mother in her smile.
  冷酷:
    - ruthless | kejam; berdarah dingin | ရက်စက်သော
    - 病気[びょうき] の 社員[しゃいん] を 辞[や]めさせる とは 冷酷[れいこく] だ。: It is ruthless to dismiss a sick employee.
  粋:
    - stylish; gracious | bergaya; penuh pengertian | စတိုင်ကျသော; အလိုက်သိသော
    - 祖父[そふ] は 着物[きもの] の 似合[にあ]う 粋[いき] な 人[ひと] だった。: My grandfather was a stylish man who looked good in kimono.
  根性:
    - grit | kegigihan | ဇွဲသတ္တိ
    - 何度[なんど] 負[ま]けて も あきらめない。根性[こんじょう] の ある 子[こ] だ。: However often she loses she never gives up. That child has grit.
  無邪気:
    - innocent; guileless | polos | အပြစ်ကင်းစင်သော
    - 子供[こども] たち が 無邪気[むじゃき] に 遊[あそ]んで いる。: The children are playing innocently.
  知性:
    - intellect | kecerdasan | အသိဉာဏ်
    - 言葉[ことば] の 選[えら]び方[かた] に 知性[ちせい] を 感[かん]じる。: I sense intellect in his choice of words.
  陰湿:
    - underhand; spiteful | licik dan keji | ကွယ်ရာမှာ ယုတ်မာသော
    - 職場[しょくば] で の 陰湿[いんしつ] な いじめ は 許[ゆる]せない。: Underhand bullying at work is unforgivable.
  年長:
    - older; senior | lebih tua | အသက်ပိုကြီးသော
    - 班[はん] で 一番[いちばん] 年長[ねんちょう] の 人[ひと] が あいさつ を した。: The oldest person in the team gave the greeting.
  瞳:
    - eyes (poetic) | bola mata | မျက်ဝန်း
    - 少女[しょうじょ] は 瞳[ひとみ] を 輝[かがや]かせて 話[はなし] を 聞[き]いた。: The girl listened with shining eyes.
  愚か:
    - foolish | bodoh; dungu | မိုက်မဲသော
    - あんな 話[はなし] を 信[しん]じた 私[わたし] が 愚[おろ]か だった。: I was foolish to believe such a story.
  卑屈:
    - servile | merendah berlebihan | အောက်ကျို့လွန်းသော
    - 客[きゃく] に 丁寧[ていねい] な の は いい が、卑屈[ひくつ] に なる 必要[ひつよう] は ない。: Be polite to customers, but there is no need to be servile.
  潔癖:
    - fastidious | terlalu bersih; sangat lurus | အသန့်ကြိုက်လွန်းသော
    - 兄[あに] は 潔癖[けっぺき] で、他人[たにん] の ペン にも 触[さわ]れない。: My brother is so fastidious that he cannot touch another person's pen.
  見栄:
    - show; vanity | gengsi | ဟန်ပြမှု
    - 見栄[みえ] を 張[は]って、高[たか]い 時計[とけい] を 買[か]った。: I bought an expensive watch just for show.
  品格:
    - dignity; class | martabat; keanggunan | သိက္ခာ
    - 負[ま]けた とき の 態度[たいど] に 人[ひと] の 品格[ひんかく] が 表[あらわ]れる。: A person's class shows in how they take defeat.
  気まぐれ:
    - capricious | angin-anginan | စိတ်ပြောင်းလွယ်သော
    - モチ は 気[き]まぐれ で、呼[よ]んで も 来[こ]ない 日[ひ] が ある。: Mochi is capricious, and some days will not come when called.
  ドライ:
    - unsentimental | lugas tanpa perasaan | သံယောဇဉ် မထားသော
    - 彼女[かのじょ] は ドライ で、仕事[しごと] に 感情[かんじょう] を 持[も]ち込[こ]まない。: She is unsentimental and keeps feelings out of her work.
  滑稽:
    - comical | konyol | ရယ်စရာကောင်းသော
    - 本人[ほんにん] が 真剣[しんけん] な だけ に、余計[よけい] に 滑稽[こっけい] だ。: It is all the more comical because he is in earnest.
  自我:
    - ego; sense of self | ego; kesadaran diri | အတ္တ
    - 二歳[にさい] ごろ に なる と、自我[じが] が 育[そだ]って くる。: At about two, a child's sense of self starts to grow.
  きざ:
    - affected; showy | sok gaya | ဟန်များသော
    - ばら を 持[も]って 迎[むか]え に 来[く]る なんて、きざ な 人[ひと] だ。: Coming to meet you with roses, what an affected man.
  やつ:
    - guy; fellow | orang itu (kasar, akrab) | ကောင်
    - 口[くち] は 悪[わる]い が、本当[ほんとう] は いい やつ だ。: He has a sharp tongue, but he is a good guy really.
  根っから:
    - through and through | dari sananya | ပင်ကိုကတည်းက
    - 母[はは] は 根[ね]っから の 商人[しょうにん] だ。: My mother is a trader through and through.
  振る舞い:
    - conduct; behaviour | tingkah laku | အပြုအမူ
    - 彼[かれ] の 勝手[かって] な 振[ふ]る舞[ま]い に 皆[みな] が 困[こま]って いる。: Everyone is troubled by his selfish behaviour.
  幼稚:
    - childish | kekanak-kanakan | ကလေးဆန်သော
    - 注意[ちゅうい]されて 物[もの] を 投[な]げる の は 幼稚[ようち] だ。: It is childish to throw things when you are told off.
  卑しい:
    - base; greedy | hina; rakus | အောက်တန်းကျသော
    - 人[ひと] の 不幸[ふこう] で もうける の は 卑[いや]しい 考[かんが]え だ。: Profiting from others' misfortune is a base idea.
  横柄:
    - high-handed | pongah | မောက်မာသော
    - 店員[てんいん] に 横柄[おうへい] な 態度[たいど] を 取[と]る 人[ひと] は 嫌[きら]い だ。: I dislike people who are high-handed with shop staff.
  思い上がる:
    - to get conceited | menjadi besar kepala | ဘဝင်မြင့်သည်
    - 一度[いちど] 勝[か]った くらい で 思[おも]い上[あ]がる な。: Do not get conceited over one win.
  劣等感:
    - feeling of inferiority | rasa rendah diri | သိမ်ငယ်စိတ်
    - 優秀[ゆうしゅう] な 姉[あね] に ずっと 劣等感[れっとうかん] を 持[も]って いた。: I always felt inferior to my brilliant sister.
  気難しい:
    - hard to please | sulit disenangkan | ဇီဇာကြောင်သော
    - 気難[きむずか]しい 祖父[そふ] も、孫[まご] には 甘[あま]い。: Even my hard-to-please grandfather is soft on his grandchildren.
  凡庸:
    - mediocre | biasa-biasa saja | သာမညမျှသော
    - 欠点[けってん] は ない が、凡庸[ぼんよう] な 作品[さくひん] だ。: The work has no faults, but it is mediocre.
  無能:
    - incompetent | tidak becus | အရည်အချင်းမဲ့သော
    - 一度[いちど] の 失敗[しっぱい] で 部下[ぶか] を 無能[むのう] だ と 思[おも]う な。: Do not think your staff incompetent over one mistake.
  見せびらかす:
    - to show off | memamerkan | ကြွားပြသည်
    - 彼[かれ] は 新[あたら]しい 車[くるま] を 友達[ともだち] に 見[み]せびらかした。: He showed off his new car to his friends.
  偽善:
    - hypocrisy | kemunafikan | ကြောင်သူတော်လုပ်ခြင်း
    - 偽善[ぎぜん] だ と 言[い]われて も、私[わたし] は 寄付[きふ] を 続[つづ]ける。: Call it hypocrisy, but I will go on donating.
  高尚:
    - lofty; highbrow | luhur; berkelas tinggi | မြင့်မြတ်သော
    - 哲学[てつがく] とは、ずいぶん 高尚[こうしょう] な 趣味[しゅみ] です ね。: Philosophy? That is quite a lofty hobby.
  温和:
    - mild-mannered | lemah lembut | နူးညံ့သိမ်မွေ့သော
    - 温和[おんわ] な 人[ひと] で、怒[おこ]った 顔[かお] を 見[み]た こと が ない。: She is so mild-mannered that I have never seen her angry.
  ぶっきらぼう:
    - gruff | ketus | ဘုဆတ်ဆတ်
    - 父[ちち] は 「知[し]らない」 と ぶっきらぼう に 答[こた]えた。: My father gruffly answered that he did not know.
  おせっかい:
    - meddlesome | suka ikut campur | ဝင်စွက်တတ်သော
    - おせっかい な 隣[となり] の 人[ひと] が、また 結婚[けっこん] を 勧[すす]めて きた。: My meddlesome neighbour is at it again, urging me to marry.
  情け深い:
    - compassionate | penuh belas kasih | ကရုဏာကြီးသော
    - 情[なさ]け深[ぶか]い 主人[しゅじん] は、貧[まず]しい 客[きゃく] から 代金[だいきん] を 取[と]らなかった。: The compassionate owner took no money from poor customers.
  几帳面:
    - methodical | teliti dan rapi | စေ့စပ်သေချာသော
    - ミン は 几帳面[きちょうめん] で、レシート を 日付[ひづけ] の 順[じゅん] に 並[なら]べる。: Min is methodical and keeps his receipts in date order.
  凡人:
    - ordinary mortal | orang biasa | သာမန်လူ
    - 天才[てんさい] の 考[かんが]え は 凡人[ぼんじん] には 分[わ]からない。: Ordinary mortals cannot follow the thoughts of a genius.
  見分ける:
    - to tell apart | membedakan | ခွဲခြားသိသည်
    - 本物[ほんもの] と 偽物[にせもの] を 見分[みわ]ける の は 難[むずか]しい。: It is hard to tell the real thing from a fake.
  とぼける:
    - to play dumb | berlagak tidak tahu | မသိချင်ယောင်ဆောင်သည်
    - とぼけないで。ケーキ を 食[た]べた の は あなた でしょう。: Don't play dumb. You ate the cake, didn't you?
  なれなれしい:
    - over-familiar | sok akrab | ရောလွန်းသော
    - 初[はじ]めて 会[あ]った のに 肩[かた] を たたく なんて、なれなれしい。: Slapping my shoulder at a first meeting is over-familiar.
  ルーズ:
    - lax (about time, money) | tidak disiplin | စည်းကမ်းလျော့သော
    - ケン は 時間[じかん] に ルーズ で、今日[きょう] も 遅刻[ちこく] だ。: Ken is lax about time and is late again today.
  怠惰:
    - slothful | malas | ပျင်းရိသော
    - 休[やす]み 中[ちゅう] は 昼[ひる] まで 寝[ね]る 怠惰[たいだ] な 生活[せいかつ] だった。: In the holidays I led a slothful life, sleeping until noon.
  年頃:
    - age; time of life | usia; masa remaja | အရွယ်
    - 息子[むすこ] も 親[おや] に 反抗[はんこう]する 年頃[としごろ] に なった。: My son has reached the age of rebelling against his parents.
  臆病:
    - timid; cowardly | penakut | ကြောက်တတ်သော
    - 臆病[おくびょう] な 犬[いぬ] で、猫[ねこ] を 見[み]て も 逃[に]げる。: The dog is so timid that it even runs from cats.
  毒舌:
    - sharp tongue | lidah tajam | အပြောကြမ်းခြင်း
    - あの 司会者[しかいしゃ] は 毒舌[どくぜつ] で 人気[にんき] が ある。: That presenter is popular for his sharp tongue.
  おだてる:
    - to butter up | menyanjung-nyanjung | မြှောက်ပင့်သည်
    - いくら おだてて も、何[なに] も 出[で]ません よ。: Butter me up all you like, you will get nothing.
  せっかち:
    - impatient; hasty | tidak sabaran | စိတ်လောသော
    - せっかち な 父[ちち] は、電車[でんしゃ] が 止[と]まる 前[まえ] に 席[せき] を 立[た]つ。: My impatient father leaves his seat before the train stops.
  初々しい:
    - fresh and unspoilt | segar dan lugu | နုနယ်လတ်ဆတ်သော
    - 新[あたら]しい 制服[せいふく] を 着[き]た 新人[しんじん] が 初々[ういうい]しい。: The newcomers look so fresh in their new uniforms.
  いいかげん:
    - irresponsible; slipshod | sembarangan | တာဝန်မဲ့သော
    - 知[し]らない のに、いいかげん な こと を 言[い]う な。: Do not say irresponsible things when you do not know.
  陰気:
    - gloomy | muram | မှိုင်တွေသော
    - そんな 陰気[いんき] な 顔[かお] では、客[きゃく] が 来[こ]ない よ。: No customers will come if you look so gloomy.
  令嬢:
    - daughter of a good family | putri keluarga terpandang | ဂုဏ်သရေရှိ သမီးပျို
    - 彼[かれ] は 社長[しゃちょう] の 令嬢[れいじょう] と 結婚[けっこん]した。: He married the president's daughter.
  威張る:
    - to throw one's weight about | berlagak berkuasa | ဆရာကြီးလုပ်သည်
    - 本当[ほんとう] に 偉[えら]い 人[ひと] は 部下[ぶか] に 威張[いば]らない。: The truly great do not lord it over their staff.
  シビア:
    - exacting; hard-nosed | ketat; tanpa kompromi | တင်းကျပ်သော
    - 小野[おの] さん は 優[やさ]しい が、お金[かね] には シビア だ。: Mrs Ono is kind, but hard-nosed about money.
  ぎこちない:
    - awkward; stiff | kaku; canggung | ကိုးရိုးကားရား
    - 緊張[きんちょう]して、ぎこちない あいさつ に なった。: I was nervous, and my greeting came out stiff.
  純朴:
    - simple and honest | lugu dan bersahaja | ရိုးသားဖြူစင်သော
    - 人[ひと] を 疑[うたが]う こと を 知[し]らない 純朴[じゅんぼく] な 青年[せいねん] だ。: He is a simple, honest youth who never doubts anyone.
  淑女:
    - lady | wanita anggun | အမျိုးကောင်းသမီး
    - 会場[かいじょう] には 着飾[きかざ]った 紳士[しんし] と 淑女[しゅくじょ] が 集[あつ]まった。: Finely dressed ladies and gentlemen gathered in the hall.
  蔑む:
    - to despise | memandang hina | အထင်သေးရှုတ်ချသည်
    - 職業[しょくぎょう] で 人[ひと] を 蔑[さげす]む の は 間違[まちが]い だ。: It is wrong to despise people for their occupation.
  そっけない:
    - curt | singkat dan dingin | ခပ်တန်းတန်း
    - 長[なが]い メール を 送[おく]った のに、返事[へんじ] は そっけなかった。: I sent a long email, but the reply was curt.
  あどけない:
    - cherubic | polos menggemaskan | ကလေးလို ချစ်စဖွယ်
    - 赤[あか]ちゃん が あどけない 顔[かお] で 眠[ねむ]って いる。: The baby is asleep with a cherubic face.
  人徳:
    - natural goodness | keluhuran budi | ကိုယ်ကျင့်ဂုဏ်
    - これ だけ 人[ひと] が 集[あつ]まる の は、先生[せんせい] の 人徳[じんとく] だ。: That so many have come is down to our teacher's goodness.
  傲慢:
    - arrogant | angkuh | မာနထောင်လွှားသော
    - 自分[じぶん] だけ が 正[ただ]しい と 思[おも]う の は 傲慢[ごうまん] だ。: It is arrogant to think that you alone are right.
  見なす:
    - to regard as | menganggap sebagai | မှတ်ယူသည်
    - 返事[へんじ] が ない 場合[ばあい] は 欠席[けっせき] と 見[み]なします。: If there is no reply, we will regard you as absent.
  俊敏:
    - quick and agile | tangkas | လျင်မြန်ဖျတ်လတ်သော
    - 大[おお]きな 体[からだ] の わり に 動[うご]き が 俊敏[しゅんびん] だ。: He is quick and agile for his size.
  風貌:
    - looks; appearance | perawakan; rupa | ရုပ်သွင်
    - 白[しろ]い ひげ の、学者[がくしゃ] の よう な 風貌[ふうぼう] の 人[ひと] だ。: With his white beard, he has the looks of a scholar.
  辛辣:
    - scathing | pedas (kritik) | ထိထိမိမိ ပြင်းထန်သော
    - その 映画[えいが] は 辛辣[しんらつ] な 批判[ひはん] を 浴[あ]びた。: The film met with scathing criticism.
  貞節:
    - marital fidelity | kesetiaan pada pasangan | အိမ်ထောင်ရေး သစ္စာ
    - 昔[むかし] の 道徳[どうとく] は、妻[つま] に だけ 貞節[ていせつ] を 求[もと]めた。: The old morality demanded fidelity only of the wife.
  侮る:
    - to underestimate | meremehkan | လျှော့တွက်သည်
    - 低[ひく]い 山[やま] だ から と 侮[あなど]って は いけない。: Do not underestimate a mountain because it is low.
  浅ましい:
    - shameful; sordid | memalukan; nista | ရှက်ဖွယ်ကောင်းသော
    - 親[おや] の 財産[ざいさん] を 兄弟[きょうだい] で 争[あらそ]う とは 浅[あさ]ましい。: It is sordid for brothers to fight over their parents' property.
kanji:
  敏:
    - nimble | gesit | ဖျတ်လတ်
    - Dodge <every> swing of the <cane>, and you grow <nimble>.
  雄:
    - male | jantan | အထီး
    - On your <left hand>, its crest a bright <triangle>, struts a <small bird>, clearly the <male>.
  己:
    - self | diri | မိမိ
    - A figure bends and coils back to look at its own <self>.
  敢:
    - daring | berani | ရဲဝံ့
    - To stand on a <block> and tickle a giant's <ear> with a <cane> is <daring>.
  紳:
    - gentleman | pria terhormat | လူကြီးလူကောင်း
    - He spots a loose <thread> on your coat and will quietly <report> it, like a <gentleman>.
  淡:
    - faint | samar; pucat | ဖျော့
    - Throw <water> on a <blaze>, and its light grows <faint>.
  寛:
    - lenient | lapang dada | သဘောထားကြီး
    - On your <roof> grows <grass>, but the landlord pretends not to <see>. He is <lenient>.
  俺:
    - I (rough) | aku | ငါ
    - A <person> talks <big>, boasting that he caught the <sun> on a <hook>, and every sentence starts with <I>.
  邪:
    - wicked | jahat | ယုတ်မာ
    - A stranger with a <fang> comes to <town>, planning something <wicked>.
  陰:
    - shade | naungan | အရိပ်
    - Behind the <hill>, even <now>, <vapour> lingers in the <shade>.
  卑:
    - lowly | hina | နိမ့်ကျ
    - With a <slash> here in the <rice field> and a <slash> there, for <ten> hours a day, the serf's life is <lowly>.
  潔:
    - clean | bersih | သန့်ရှင်း
    - Rinse in <water> the <leafy stalk> cut with your <sword>, and tie it with white <thread>, perfectly <clean>.
  癖:
    - habit | kebiasaan | အကျင့်
    - Even in the <sickbed>, the <lying body> opens its <mouth> for something <spicy>, out of <habit>.
  滑:
    - slippery | licin | ချော
    - <Water> on a smooth <bone> makes it <slippery>.
  稽:
    - ponder | merenungkan | ဆင်ခြင်
    - Chewing a <rice stalk> and resting his <crooked leg>, the old man seeks the <gist> and sits to <ponder>.
  劣:
    - inferior | kalah mutu | ညံ့
    - With <few> reserves of <power>, this engine is <inferior>.
  凡:
    - ordinary | biasa | သာမန်
    - A <table> with just one <dot> of spilt sauce is quite <ordinary>.
  庸:
    - commonplace | lumrah | သာမည
    - In the <shed> are the tools your <fingers> put to daily <use>, all <commonplace>.
  尚:
    - esteem | menjunjung | မြတ်နိုး
    - A <small> portrait in a <frame> draws praise from every <mouth>, for it shows one they <esteem>.
  怠:
    - neglect | lalai | ပေါ့လျော့
    - Put your feet up on a <platform> and let your <heart> doze, and there is work that you <neglect>.
  惰:
    - lazy | malas | ပျင်း
    - Your <heart> says to roll to the <left> and sleep until the <moon> rises. How <lazy>.
  臆:
    - timid | takut-takut | ကြောက်ရွံ့
    - Under the <moon>, every shadow is a ghost to the <mind> of the <timid>.
  舌:
    - tongue | lidah | လျှာ
    - A <thousand> tastes in the <mouth> are told apart by the <tongue>.
  嬢:
    - young lady | nona | သမီးပျို
    - This <woman> has <six> maids at the <well> washing her <clothes>, a fine <young lady>.
  朴:
    - plain | bersahaja | ရိုးရှင်း
    - A bowl cut from a <tree>, <crack> and all, is honest and <plain>.
  淑:
    - graceful | anggun | ယဉ်ကျေးသိမ်မွေ့
    - She pours <water> for her <uncle> without spilling a drop, so <graceful>.
  蔑:
    - despise | menghina | အထင်သေး
    - He hides in the <grass> with a <net> and a <battle-axe> to kill a bird no bigger than a <dot>, a man to <despise>.
  徳:
    - virtue | kebajikan | ကိုယ်ကျင့်တရား
    - At each <step>, free <ten> fish from the <net> with a kind <heart>, and you gain <virtue>.
  傲:
    - haughty | angkuh | မောက်မာ
    - A <person> stamps the <soil> and points out your <direction> with a <cane>, very <haughty>.
  慢:
    - conceit | sombong | မာန
    - In his <heart> he thinks he can catch the <sun> in a <net>, and do it <again>. What <conceit>.
  俊:
    - quick-witted | cerdas tangkas | ထက်မြက်
    - A <person> cuts across the <triangle> to spare his <legs> and wins despite a <slow foot>. He is <quick-witted>.
  貌:
    - looks | rupa | ရုပ်ရည်
    - A <badger> with a <white> face and short <legs> is known by its <looks>.
  辣:
    - biting | pedas menyengat | စပ်ရှ
    - Eat <spicy> peppers by the <bundle>, and the heat is <biting>.
  貞:
    - faithful | setia | သစ္စာစောင့်
    - She keeps his gift, though there is a <crack> in the <shell>, for she is <faithful>.
  侮:
    - scorn | meremehkan | မထီမဲ့မြင်
    - A <person> who sniffs at <every> idea is full of <scorn>.
grammar:
  kirai-ga-aru:
    means: have an unfortunate tendency to | cenderung (negatif) | …တတ်တဲ့ အားနည်းချက် ရှိတယ်
    forms: きらい
    formation: dictionary or ない form, or noun + の, + きらい が ある
    explain: きらい が ある points out a bad tendency, usually in someone's character or way of thinking. It is a measured, rather formal criticism and is never used for praise.
    mistake:
      wrong: 彼[かれ] は 人[ひと] に 親切[しんせつ] に できる きらい が ある。
      right: 彼[かれ] は 人[ひと] に 親切[しんせつ] に しすぎる きらい が ある。
      why: The tendency must be a fault.
    neighbour:
      〜がち: がち says that something often happens, even illness or cloud. きらい が ある criticises a trait.
    examples:
      - 彼[かれ] は 若[わか]い 人[ひと] を 侮[あなど]る <きらい が ある>。: He tends to underestimate the young.
      - 几帳面[きちょうめん] な 人[ひと] は、他人[たにん] にも 完璧[かんぺき] を 求[もと]める <きらい が ある>。: Methodical people tend to demand perfection of others too.
      - 私[わたし] は 話[はなし] を 最後[さいご] まで 聞[き]かない <きらい が あります>。: I have a bad way of not hearing people out.
    exercises:
      - choose:
          弟[おとうと] は おだてられる と 思[おも]い上[あ]がる <きらい が ある>。: My brother tends to get conceited when flattered.
        wrong:
          すべ が ない: すべ が ない means "have no means of".
          まで も ない: まで も ない means "there is no need to".
      - choose:
          人[ひと] は 風貌[ふうぼう] で 相手[あいて] を <判断[はんだん]する> きらい が ある。: People tend to judge others by their looks.
        wrong:
          判断[はんだん]して: きらい cannot follow the て form.
          判断[はんだん]しよう: きらい cannot follow the volitional.
      - type:
          姉[あね] は 物事[ものごと] を 悪[わる]く <考[かんが]える> きらい が ある。: My sister tends to look on the dark side.
        from: 考[かんが]えます
        why: きらい follows the dictionary form.
      - order:
          父[ちち] は <見栄[みえ] を / 張[は]る / きらい が / ある>。: My father has a tendency to put on a show.
  ni-hikikae:
    means: in sharp contrast to | bertolak belakang dengan | …နဲ့ ဆန့်ကျင်ဘက်အနေနဲ့
    forms: ひきかえ
    formation: noun (or plain form + の) + に ひきかえ
    explain: に ひきかえ sets two opposites side by side and shows that the speaker thinks one much better. それ に ひきかえ can begin a sentence.
    mistake:
      wrong: 温和[おんわ] な 兄[あに] に ひきかえ、弟[おとうと] も 温和[おんわ] だ。
      right: 温和[おんわ] な 兄[あに] に ひきかえ、弟[おとうと] は すぐ 怒[おこ]る。
      why: The two sides must be opposites.
    neighbour:
      〜に 対[たい]して: に 対[たい]して compares neutrally. に ひきかえ adds praise or blame.
    examples:
      - 几帳面[きちょうめん] な 姉[あね] <に ひきかえ>、私[わたし] は 何[なに] を して も いいかげん だ。: In sharp contrast to my methodical sister, I am slipshod in everything.
      - 前[まえ] の 店長[てんちょう] が 横柄[おうへい] だった の <に ひきかえ>、今度[こんど] の 人[ひと] は 紳士[しんし] だ。: The last manager was high-handed, whereas the new one is a gentleman.
      - 彼女[かのじょ] は 果敢[かかん] だ。それ <に ひきかえ>、俺[おれ] は 臆病[おくびょう] だ。: She is bold. I, by contrast, am a coward.
    exercises:
      - choose:
          よく 働[はたら]く 父親[ちちおや] <に ひきかえ>、息子[むすこ] は 怠惰[たいだ] だ。: In sharp contrast to his hard-working father, the son is slothful.
        wrong:
          と 引[ひ]き換[か]え に: と 引[ひ]き換[か]え に means "in exchange for".
          に 加[くわ]えて: に 加[くわ]えて means "in addition to".
      - choose:
          妹[いもうと] が <明[あか]るい の> に ひきかえ、兄[あに] は 陰気[いんき] だ。: The sister is cheerful, whereas the brother is gloomy.
        wrong:
          明[あか]るくて: The て form cannot come before に.
          明[あか]るい な: An い-adjective does not take な.
      - spot:
          去年[きょねん] <に> ひきかえ、今年[ことし] の 新人[しんじん] は 根性[こんじょう] が ある。: In contrast to last year's, this year's newcomers have grit.
        error: を
        why: The thing contrasted takes に.
      - order:
          <せっかち な / 夫[おっと] / に / ひきかえ>、妻[つま] は のんびり して いる。: In contrast to her impatient husband, the wife is easy-going.
  buru:
    means: put on the airs of | berlagak; sok | …ယောင် ဆောင်တယ်
    forms: ぶる ぶって ぶった ぶらない
    formation: noun or adjective stem + ぶる
    explain: ぶる says that someone poses as what they are not, and is critical. It conjugates like a godan verb. The negative, as in 偉[えら]ぶらない, is praise.
    mistake:
      wrong: 彼[かれ] は すぐ 先輩[せんぱい] の ぶる。
      right: 彼[かれ] は すぐ 先輩[せんぱい] ぶる。
      why: ぶる joins the noun directly.
    neighbour:
      〜ふり を する: ふり を する is any pretence, even a kind one. ぶる is posing to look better.
    examples:
      - 一年[いちねん] 早[はや]く 入[はい]った だけ で 先輩[せんぱい] <ぶる> な。: Don't play the senior just because you joined a year earlier.
      - 彼[かれ] は 異性[いせい] の 前[まえ] で だけ 紳士[しんし] <ぶって> いる。: He plays the gentleman only in front of women.
      - 有名[ゆうめい] に なって も 天才[てんさい] <ぶらない> ところ が いい。: I like the way she does not pose as a genius, famous as she is.
    exercises:
      - choose:
          何[なに] も して いない くせ に、英雄[えいゆう] <ぶって> いる。: He did nothing, yet he is posing as a hero.
        wrong:
          に なって: This says that he really is one.
          を 待[ま]って: This says that he is waiting for one.
      - choose:
          <上品[じょうひん]> ぶって も、すぐ に 分[わ]かる。: You can act refined, but people soon see through it.
        wrong:
          上品[じょうひん] な: Drop な before ぶる.
          上品[じょうひん] に: ぶる joins the stem with no に.
      - spot:
          <学者[がくしゃ]> ぶった 口調[くちょう] が 嫌[きら]い だ。: I dislike his would-be scholarly tone.
        error: 学者[がくしゃ] を
        why: ぶる joins the noun directly.
      - order:
          あの 子[こ] は <大人[おとな] / ぶって / いる / だけ> だ。: That child is only acting grown-up.
  meku:
    means: take on a hint of | bernada; mulai terasa seperti | …ဆန်ဆန် ဖြစ်လာတယ်
    forms: めく めいた めいて
    formation: noun + めく (めいた + noun, めいて くる)
    explain: めく says that something has a touch of a quality without quite being it. It goes with a limited set of nouns, such as 春[はる], 謎[なぞ], 冗談[じょうだん] and 皮肉[ひにく].
    mistake:
      wrong: 彼[かれ] は 皮肉[ひにく] めいて こと を 言[い]った。
      right: 彼[かれ] は 皮肉[ひにく] めいた こと を 言[い]った。
      why: Before a noun, use めいた.
    neighbour:
      〜らしい: らしい says that something is true to type. めく says that it shows only a hint.
    examples:
      - 彼女[かのじょ] は 謎[なぞ] <めいた> 笑顔[えがお] を 見[み]せた。: She gave an enigmatic smile.
      - 風[かぜ] が 日増[ひま]しに 春[はる] <めいて> きた。: The breeze feels more like spring each day.
      - 冗談[じょうだん] <めいた> 口調[くちょう] だ が、内容[ないよう] は 辛辣[しんらつ] だ。: The tone is half joking, but the content is scathing.
    exercises:
      - choose:
          木[き] の 葉[は] の 色[いろ] が 変[か]わり、秋[あき] <めいて> きた。: The leaves have turned, and it has begun to feel like autumn.
        wrong:
          ぶって: ぶる is for people who pose.
          まみれ で: まみれ means "smeared with".
      - choose:
          説教[せっきょう] <めいた> こと は 言[い]いたくない。: I do not want to say anything that sounds like a sermon.
        wrong:
          めいて: Before a noun, use めいた.
          だらけ: だらけ means "full of" and needs の.
      - spot:
          <皮肉[ひにく]> めいた 返事[へんじ] が 来[き]た。: I got a reply with a hint of sarcasm.
        error: 皮肉[ひにく] な
        why: めく joins the noun directly.
      - order:
          老人[ろうじん] は <謎[なぞ] / めいた / 言葉[ことば] を / 残[のこ]した>。: The old man left some enigmatic words.
  jimiru:
    means: smack of (something bad) | terkesan seperti (negatif) | …ဆန်တယ် (မကောင်းတဲ့သဘော)
    forms: じみる じみた じみて
    formation: noun + じみる (じみた + noun, じみて いる)
    explain: じみる says that someone seems like something they should not be. It is negative and describes the impression given, whatever the person intends.
    mistake:
      wrong: 子供[こども] な じみた こと を する な。
      right: 子供[こども] じみた こと を する な。
      why: じみる joins the noun directly.
    neighbour:
      〜ぶる: ぶる is a pose taken on purpose. じみる is an unwelcome impression.
    examples:
      - 無視[むし]する なんて、子供[こども] <じみた> 振[ふ]る舞[ま]い だ。: Ignoring someone is childish behaviour.
      - まだ 若[わか]い のに、言[い]う こと が 年寄[としよ]り <じみて> いる。: Young as he is, he talks like an old man.
      - 芝居[しばい] <じみた> 謝罪[しゃざい] は かえって 滑稽[こっけい] だ。: A theatrical apology is merely comical.
    exercises:
      - choose:
          四十歳[よんじゅっさい] にも なって、子供[こども] <じみた> けんか を する な。: At forty, stop having childish quarrels.
        wrong:
          向[む]け の: 向[む]け means "intended for".
          あって の: あって の means "existing thanks to".
      - choose:
          その 服[ふく] は 年寄[としよ]り <じみて> いる。: Those clothes make you look like an old person.
        wrong:
          じみた: いる follows the て form.
          じみる: いる cannot follow the dictionary form.
      - spot:
          彼[かれ] の 涙[なみだ] は <芝居[しばい]> じみて いた。: His tears smacked of play-acting.
        error: 芝居[しばい] を
        why: じみる joins the noun directly.
      - order:
          そんな <子供[こども] / じみた / 考[かんが]え は / 捨[す]てろ>。: Drop such childish ideas.
  gamashii:
    means: sounding unpleasantly like | terdengar seperti (menjengkelkan) | …သလိုလို ဖြစ်နေတယ်
    forms: がましい がましく 恩着[おんき]せがましい 恩着[おんき]せがましく 押[お]し付[つ]けがましい
    formation: noun or verb stem + がましい
    explain: がましい makes an い-adjective for words or manner that come across as an excuse, a demand or a claim to gratitude. It goes with a few words only, such as 言[い]い訳[わけ], 弁解[べんかい] and 押[お]し付[つ]け.
    mistake:
      wrong: 言[い]い訳[わけ] がましい な こと を 言[い]う な。
      right: 言[い]い訳[わけ] がましい こと を 言[い]う な。
      why: がましい is an い-adjective and takes no な.
    neighbour:
      〜めく: めく is a neutral hint of something. がましい is always disagreeable.
    examples:
      - 彼[かれ] は 言[い]い訳[わけ] <がましい> こと を 一切[いっさい] 言[い]わない。: He never says anything that sounds like an excuse.
      - 弁解[べんかい] <がましく> なります が、私[わたし] は 知[し]らなかった の です。: This will sound like an excuse, but I did not know.
      - おせっかい な 人[ひと] の 親切[しんせつ] は、少[すこ]し <押[お]し付[つ]けがましい>。: A meddler's kindness is a little pushy.
    exercises:
      - choose:
          謝[あやま]る とき に 弁解[べんかい] <がましい> 説明[せつめい] は 要[い]らない。: An apology needs no explanation that sounds like an excuse.
        wrong:
          がたい: がたい follows a verb stem and means "hard to".
          なし の: なし の means "without".
      - choose:
          今[いま] 説明[せつめい]して も、言[い]い訳[わけ] <がましく> 聞[き]こえる だろう。: If I explained now, it would sound like an excuse.
        wrong:
          がましい: Before a verb, use the く form.
          がましい に: An い-adjective does not take に.
      - spot:
          <催促[さいそく]> がましい メール で すみません。: I am sorry if this email sounds as if I am pressing you.
        error: 催促[さいそく] の
        why: がましい joins the noun directly.
      - order:
          <言[い]い訳[わけ] / がましい / 手紙[てがみ] が / 届[とど]いた>。: A letter full of what sounded like excuses arrived.
passages:
  the-timid-guide:
    title: The timid guide | Pemandu yang penakut | ကြောက်တတ်တဲ့ လမ်းပြ
    lines:
      - ¶ 山[やま] の 案内[あんない] を 始[はじ]めた ころ、私[わたし] には 二人[ふたり] の 先輩[せんぱい] が いた。: When I began guiding on the mountain, I had two seniors.
      - 一人[ひとり] は 英雄[えいゆう] の よう な 風貌[ふうぼう] の 豪快[ごうかい] な 男[おとこ] で、どんな 天気[てんき] でも 果敢[かかん] に 頂上[ちょうじょう] を 目指[めざ]した。: One was a hearty man with the looks of a hero, who boldly made for the summit in any weather.
      - それ に ひきかえ、もう 一人[ひとり] は 小柄[こがら] で ぶっきらぼう で、雲[くも] の 形[かたち] が 少[すこ]し 変[か]わった だけ で 山[やま] を 下[お]りて しまう。: The other, by contrast, was small and gruff, and would go down at the slightest change in the shape of a cloud.
      - 客[きゃく] に 辛辣[しんらつ] な 言葉[ことば] を 投[な]げられて も、弁解[べんかい] がましい こと は 言[い]わず、黙[だま]って 代金[だいきん] を 返[かえ]す の だった。: Even when clients were scathing, he offered nothing like an excuse, and silently returned their money.
      - 若[わか]かった 私[わたし] は 彼[かれ] を 臆病[おくびょう] な 凡人[ぼんじん] と 見[み]なし、心[こころ] の 中[なか] で 蔑[さげす]んで いた。: Being young, I regarded him as a timid nobody, and privately despised him.
      - ¶ 初[はじ]めて 一人[ひとり] で 客[きゃく] を 連[つ]れて 登[のぼ]った 日[ひ]、空[そら] が 急[きゅう] に 暗[くら]く なった。: On the first day I took clients up alone, the sky suddenly darkened.
      - 戻[もど]る べき だ と 理性[りせい] では 分[わ]かって いた のに、私[わたし] は 言[い]い出[だ]せなかった。: Reason told me that we should turn back, but I could not bring myself to say so.
      - 無能[むのう] な やつ だ と 思[おも]われる の が、嵐[あらし] より も 怖[こわ]かった の で ある。: I was more afraid of being thought incompetent than of the storm.
      - 動[うご]けなく なった 私[わたし] たち を 迎[むか]え に 来[き]た の は、あの 小柄[こがら] な 先輩[せんぱい] だった。: When we could go no further, it was that small senior who came up for us.
      - 彼[かれ] は 説教[せっきょう] めいた こと は 何[なに] も 言[い]わず、「俺[おれ] も 昔[むかし] やった」 と だけ 言[い]った。: He gave nothing like a sermon, and said only, "I did the same once."
      - ¶ 人[ひと] は、前[まえ] へ 進[すす]む 者[もの] ばかり を 褒[ほ]める きらい が ある。: People tend to praise only those who press on.
      - しかし、勇気[ゆうき] と 見栄[みえ] を 外[そと] から 見分[みわ]ける の は 難[むずか]しい。: But it is hard to tell courage from vanity from the outside.
      - 笑[わら]われる と 知[し]りながら 「戻[もど]ろう」 と 言[い]える 人[ひと] こそ、己[おのれ] に 勝[か]った 人[ひと] な の だ。: It is the one who can say "Let's turn back", knowing he will be laughed at, who has mastered himself.
      - それ から 五十年[ごじゅうねん]、私[わたし] の 手本[てほん] は ずっと あの 人[ひと] だった。: For the fifty years that followed, he was my model.
    questions:
      - ask: 筆者[ひっしゃ] が 「戻[もど]ろう」 と 言[い]えなかった の は なぜ か。
        right: 客[きゃく] に 低[ひく]く 評価[ひょうか]される の を 恐[おそ]れた から
        wrong:
          - 天気[てんき] の 変化[へんか] に 気[き]づかなかった から
          - 客[きゃく] に 代金[だいきん] を 返[かえ]したくなかった から
          - 先輩[せんぱい] が 来[き]て くれる と 信[しん]じて いた から
        evidence: 8
      - ask: 筆者[ひっしゃ] の 言[い]う 「己[おのれ] に 勝[か]った 人[ひと]」 とは、どんな 人[ひと] か。
        right: 見栄[みえ] を 捨[す]てて 必要[ひつよう] な 判断[はんだん] が できる 人[ひと]
        wrong:
          - 嵐[あらし] を 恐[おそ]れず 頂上[ちょうじょう] を 目指[めざ]す 人[ひと]
          - 他人[たにん] の 失敗[しっぱい] を 決[けっ]して 責[せ]めない 人[ひと]
          - 一度[いちど] も 判断[はんだん] を 誤[あやま]った こと が ない 人[ひと]
        evidence: 13
dialogues:
  the-new-carer:
    title: Sizing up the newcomer | Menilai pegawai baru | လူသစ်ကို အကဲခတ်ခြင်း
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、今度[こんど] の 新人[しんじん]、どう 思[おも]います か。返事[へんじ] が そっけなくて、冷淡[れいたん] だ と 言[い]う 人[ひと] も いて。: Mr Aoki, what do you make of the newcomer? His answers are curt, and some say he is cold.
      - (aoki) あれ は いい やつ だ よ。話[はな]し方[かた] が ぎこちない だけ だ。: He's a good lad. He's just awkward when he talks.
      - (ani) どうして 分[わ]かる んです か。: How can you tell?
      - (aoki) 夜中[よなか] に、俺[おれ] の 靴[くつ] を 履[は]きやすい 向[む]き に 直[なお]して いった。俺[おれ] が 寝[ね]て いる と 思[おも]って な。誰[だれ] も 見[み]て いない とき の 振[ふ]る舞[ま]い で、人[ひと] は 分[わ]かる。: In the night he turned my shoes round so they'd be easy to put on. He thought I was asleep. You know people by what they do when no one is looking.
      - (ani) 気[き]づきません でした。私[わたし]、先輩[せんぱい] ぶって、もっと 笑[わら]い なさい と 注意[ちゅうい]する ところ でした。: I hadn't noticed. I was about to play the senior and tell him to smile more.
      - (aoki) あなた は 少[すこ]し せっかち な きらい が ある。まず、いい ところ を 褒[ほ]めて やり なさい。: You do tend to be a bit hasty. Praise what he does well first.
      - (ani) そう します。ところで、私[わたし] が 来[き]た とき は、どう 思[おも]いました か。: I will. By the way, what did you think of me when I came?
      - (aoki) なれなれしくて、おせっかい で、根[ね]っから 情[なさ]け深[ぶか]い。今[いま] も 同[おな]じ だ。: Over-familiar, meddlesome, and kind through and through. You haven't changed.
      - (ani) 毒舌[どくぜつ] の ついで に おだてて も、お菓子[かし] は 増[ふ]えません よ。: Slipping flattery in with the insults won't get you extra sweets.
    questions:
      - ask: 青木[あおき] さん が 新人[しんじん] を 評価[ひょうか]して いる の は なぜ です か。
        right: 見[み]られて いなくて も 親切[しんせつ] に する から
        wrong:
          - 夜中[よなか] に 話[はなし] を 聞[き]いて くれた から
          - 先輩[せんぱい] の 注意[ちゅうい] に 忠実[ちゅうじつ] だ から
          - いつも 無邪気[むじゃき] に 笑[わら]って いる から
        evidence: 4
      - ask: アニ は 新人[しんじん] に、まず 何[なに] を します か。
        right: よい 点[てん] を 褒[ほ]める
        wrong:
          - もっと 笑[わら]う よう 注意[ちゅうい]する
          - 返事[へんじ] の 手本[てほん] を 見[み]せる
          - 靴[くつ] の 並[なら]べ方[かた] を 教[おし]える
        evidence: 6
checked: 四十歳[よんじゅっさい]
