words:
  誇り:
    - proud feeling; honour | kebanggaan | ဂုဏ်ယူမှု
    - 介護[かいご] の 仕事[しごと] に 誇[ほこ]り を 持[も]って いる。: I take pride in my work as a carer.
  純粋:
    - pure; innocent | murni; polos | ဖြူစင်သော
    - 子供[こども] の ような 純粋[じゅんすい] な 心[こころ] の 人[ひと] だ。: She has a heart as pure as a child's.
  個性:
    - individuality | keunikan pribadi | ကိုယ်ပိုင်ဟန်
    - 同[おな]じ 花[はな] の 絵[え] でも、 人[ひと] に よって 個性[こせい] が 出[で]る。: Even in pictures of the same flower, individuality shows.
  甘える:
    - to seek indulgence | bermanja | ချွဲသည်; အလိုလိုက်ခံချင်သည်
    - 孫[まご] が 「抱[だ]いて」 と 祖母[そぼ] に 甘[あま]える。: The child plays up to her grandmother, asking to be held.
  素質:
    - natural aptitude | bakat bawaan | မွေးရာပါ ဗီဇ
    - この 子[こ] には 歌手[かしゅ] の 素質[そしつ] が ある。: This child has the makings of a singer.
  皮肉:
    - sarcasm; irony | sindiran; ironi | ငေါ့တော့တော့ စကား
    - 遅刻[ちこく]したら、 「早[はや]い ね」 と 皮肉[ひにく] を 言[い]われた。: When I was late, I got a sarcastic “You're early.”
  第一印象:
    - first impression | kesan pertama | ပထမဆုံး ထင်မြင်ချက်
    - 面接[めんせつ] では 第一印象[だいいちいんしょう] が 大切[たいせつ] だ。: First impressions matter at an interview.
  容姿:
    - looks | paras | ရုပ်ရည်
    - 顔[かお] や 体[からだ] など、 人[ひと] の 容姿[ようし] を 笑[わら]って は いけない。: You must not laugh at people's looks, whether face or figure.
  謙虚:
    - modest | rendah hati | နှိမ့်ချသော
    - 彼[かれ] は 優勝[ゆうしょう]して も 自慢[じまん]しない 謙虚[けんきょ] な 人[ひと] だ。: He is a modest man who does not boast even when he wins.
  教養:
    - cultivation; learning | wawasan luas | ဗဟုသုတ ပြည့်ဝမှု
    - 本[ほん] を 読[よ]んで、 教養[きょうよう] を 深[ふか]める。: I read to become more cultivated.
  気取る:
    - to put on airs | berlagak | ဟန်လုပ်သည်
    - 有名[ゆうめい] な のに、 彼女[かのじょ] は 少[すこ]し も 気取[きど]らない。: Though famous, she never puts on airs.
  建前:
    - public stance | sikap di depan umum | အပြင်ပန်း ရပ်တည်ချက်
    - 「残業[ざんぎょう] は 自由[じゆう]」 という の は 建前[たてまえ] で、 実際[じっさい] は 断[ことわ]れない。: “Overtime is optional” is the official line; in fact you cannot refuse.
  人柄:
    - personal character | kepribadian | စိတ်နေစိတ်ထား
    - 手紙[てがみ] から 温[あたた]かい 人柄[ひとがら] が 伝[つた]わる。: Her warm character comes through in the letter.
  礼儀:
    - courtesy | sopan santun | ယဉ်ကျေးမှု ကျင့်ဝတ်
    - 世話[せわ] に なったら、 お礼[れい] を 言[い]う の が 礼儀[れいぎ] だ。: It is common courtesy to thank someone who has helped you.
  性質:
    - inherent nature | sifat dasar | ပင်ကိုသဘာဝ
    - この 種類[しゅるい] の 犬[いぬ] は おとなしい 性質[せいしつ] だ。: This breed of dog is quiet by nature.
  下品:
    - vulgar | vulgar | အောက်တန်းကျသော
    - 食事[しょくじ] の 時[とき] に 下品[げひん] な 冗談[じょうだん] は やめて。: No vulgar jokes at the table, please.
  ふざける:
    - to fool about | bercanda; main-main | နောက်ပြောင်သည်
    - ふざけないで、 まじめ に 聞[き]いて ください。: Stop fooling about and listen seriously.
  欲:
    - greed; desire | keserakahan; nafsu | လောဘ
    - 祖父[そふ] は 欲[よく] が なく、 お金[かね] にも 興味[きょうみ] が ない。: My grandfather has no greed and no interest in money.
  人見知り:
    - shyness with strangers | malu pada orang asing | လူစိမ်းကြောက်ခြင်း
    - 娘[むすめ] は 人見知[ひとみし]り で、 客[きゃく] が 来[く]る と 隠[かく]れる。: My daughter is shy with strangers and hides when visitors come.
  鈍感:
    - insensitive; slow to notice | tidak peka | မရိပ်မိတတ်သော
    - 兄[あに] は 鈍感[どんかん] で、 私[わたし] が 怒[おこ]って いて も 分[わ]からない。: My brother is so insensitive that he cannot tell when I am angry.
  短気:
    - short-tempered | pemarah | စိတ်တိုလွယ်သော
    - 父[ちち] は 短気[たんき] で、 少[すこ]し 待[ま]たされる と 怒[おこ]る。: My father is short-tempered and gets angry at the least wait.
  知人:
    - acquaintance | kenalan | အသိမိတ်ဆွေ
    - 知人[ちじん] の 紹介[しょうかい] で 今[いま] の 仕事[しごと] を 見[み]つけた。: I found my job through an acquaintance.
  厚かましい:
    - presumptuous | lancang | အားမနာတတ်သော
    - 厚[あつ]かましい お願[ねが]い です が、 車[くるま] を 貸[か]して ください。: It is presumptuous of me, but please lend me your car.
  溶け込む:
    - to fit in | membaur | ဝင်ဆံ့သည်
    - 新人[しんじん] は すぐ 職場[しょくば] に 溶[と]け込[こ]んだ。: The newcomer soon fitted in at work.
  口癖:
    - pet phrase | ucapan khas | လက်သုံးစကား
    - 「大丈夫[だいじょうぶ]」 が 母[はは] の 口癖[くちぐせ] だ。: “It will be fine” is my mother's pet phrase.
  お世辞:
    - flattery | pujian basa-basi | မြှောက်ပင့်စကား
    - お世辞[せじ] ではなく、 本当[ほんとう] に おいしい です。: This is not flattery; it really is delicious.
  そそっかしい:
    - scatterbrained | ceroboh | နမော်နမဲ့ နိုင်သော
    - そそっかしい 弟[おとうと] は、 また 人[ひと] の 靴[くつ] を 履[は]いて 帰[かえ]った。: My scatterbrained brother went home in someone else's shoes again.
  素人:
    - amateur; layperson | orang awam | အပျော်တမ်းသမား; မကျွမ်းကျင်သူ
    - 電気[でんき] の 工事[こうじ] は 素人[しろうと] には 無理[むり] だ。: Electrical work is beyond an amateur.
  根気:
    - perseverance | ketekunan | ဇွဲ
    - 漢字[かんじ] を 覚[おぼ]える には 根気[こんき] が 要[い]る。: Learning kanji takes perseverance.
  こだわる:
    - to be particular about | sangat mementingkan | ဇီဇာကြောင်သည်; အလေးထားသည်
    - 店長[てんちょう] は 材料[ざいりょう] の 質[しつ] に こだわって いる。: The manager is particular about the quality of ingredients.
  生意気:
    - cheeky | sok; songong | လူကြီးကို မခန့်သော
    - 弟[おとうと] は 最近[さいきん]、 親[おや] に 生意気[なまいき] な こと を 言[い]う。: My little brother has been cheeky to our parents lately.
  愛想:
    - affability | keramahan | ဖော်ရွေမှု
    - あの 店員[てんいん] は 愛想[あいそ] が よく、 いつも 笑顔[えがお] だ。: That assistant is affable and always smiling.
  身なり:
    - personal dress | penampilan berpakaian | ဝတ်စားဆင်ယင်မှု
    - 鏡[かがみ] の 前[まえ] で 身[み]なり を 整[ととの]える。: I tidy my dress in front of the mirror.
  温厚:
    - mild-mannered | lemah lembut | စိတ်သဘော နူးညံ့သော
    - 温厚[おんこう] な 先生[せんせい] が 怒[おこ]る の は 珍[めずら]しい。: It is rare for our mild-mannered teacher to get angry.
  ユーモア:
    - humour | humor | ဟာသဉာဏ်
    - 彼[かれ] の 話[はなし] は ユーモア が あって、 よく 笑[わら]わされる。: His talk is full of humour and often makes me laugh.
  気質:
    - temperament | temperamen | စိတ်အခံ
    - この 地方[ちほう] には のんびり した 気質[きしつ] の 人[ひと] が 多[おお]い。: Many people in this region have an easy-going temperament.
  接する:
    - to deal with (people) | berinteraksi | ဆက်ဆံသည်
    - どの 客[きゃく] にも 笑顔[えがお] で 接[せっ]する。: I deal with every customer with a smile.
  無口:
    - taciturn | pendiam | စကားနည်းသော
    - 父[ちち] は 無口[むくち] で、 家[いえ] でも ほとんど 話[はな]さない。: My father is taciturn and hardly speaks even at home.
  好奇心:
    - curiosity | rasa ingin tahu | စူးစမ်းလိုစိတ်
    - 好奇心[こうきしん] が 強[つよ]い 子[こ] で、 すぐ 「なぜ」 と 聞[き]く。: She is a child full of curiosity, always asking why.
  一見:
    - at first glance | sepintas | ရုတ်တရက် ကြည့်လျှင်
    - 彼[かれ] は 一見[いっけん] 怖[こわ]そう だ が、 実[じつ]は 優[やさ]しい。: He looks frightening at first glance, but is really kind.
  強気:
    - assertive; bullish | percaya diri dan ngotot | အလျှော့မပေး ယုံကြည်မှုရှိသော
    - 「絶対[ぜったい] に 勝[か]つ」 と 選手[せんしゅ] は 強気[つよき] だ。: “I will definitely win,” says the bullish athlete.
  先入観:
    - preconception | praanggapan | ကြိုတင် စွဲမှတ်ချက်
    - まずい という 先入観[せんにゅうかん] を 捨[す]てて、 食[た]べて みて。: Drop your preconception that it tastes bad, and try it.
  人格:
    - worth as a person | martabat pribadi | လူ့ဂုဏ်သိက္ခာ
    - 失敗[しっぱい] を 注意[ちゅうい]して も、 人格[じんかく] を 否定[ひてい]して は いけない。: You may point out mistakes, but must not deny someone's worth as a person.
  見下す:
    - to look down on | meremehkan | အထင်သေးသည်
    - 貧[まず]しい 人[ひと] を 見下[みくだ]す 態度[たいど] は 許[ゆる]せない。: I cannot forgive an attitude that looks down on the poor.
  用心深い:
    - wary | sangat berhati-hati | သတိကြီးသော
    - 用心深[ようじんぶか]い 母[はは] は、 鍵[かぎ] を 何度[なんど] も 確[たし]かめる。: My wary mother checks the lock again and again.
  度胸:
    - nerve; pluck | nyali | သတ္တိ
    - 大勢[おおぜい] の 前[まえ] で 歌[うた]う 度胸[どきょう] は ない。: I do not have the nerve to sing before a crowd.
  タイプ:
    - type | tipe | ပုံစံ အမျိုးအစား
    - 姉[あね] は 考[かんが]える 前[まえ] に 動[うご]く タイプ だ。: My sister is the type who acts before thinking.
  気さく:
    - approachable | supel | ရင်းနှီးလွယ်သော
    - 社長[しゃちょう] は 誰[だれ] にも 気[き]さく に 声[こえ] を かける。: The president chats in an approachable way with everyone.
  良心:
    - conscience | hati nurani | ကိုယ်ကျင့် အသိစိတ်
    - 友達[ともだち] を だまして、 良心[りょうしん] が 痛[いた]む。: My conscience pricks me for deceiving a friend.
  うぬぼれる:
    - to be conceited | besar kepala | ကိုယ့်ကိုယ်ကို အထင်ကြီးသည်
    - 一度[いちど] 勝[か]った くらい で うぬぼれる な。: Don't get conceited over a single win.
  プライド:
    - ego; self-regard | gengsi | မာန
    - 彼[かれ] は プライド が 高[たか]くて、 謝[あやま]れない。: He has too much ego to apologise.
  図々しい:
    - shameless | tidak tahu malu | မျက်နှာပြောင်သော
    - 列[れつ] に 割[わ]り込[こ]む なんて、 図々[ずうずう]しい 人[ひと] だ。: How shameless to cut into the queue.
  偏見:
    - prejudice | prasangka | ဘက်လိုက်အမြင်
    - 外国人[がいこくじん] に 対[たい]する 偏見[へんけん] を なくしたい。: I want to end prejudice against foreigners.
  責任感:
    - sense of responsibility | rasa tanggung jawab | တာဝန်သိစိတ်
    - アニ は 責任感[せきにんかん] が 強[つよ]く、 仕事[しごと] を 途中[とちゅう] で やめない。: Ani has a strong sense of responsibility and never leaves a job half done.
  内気:
    - timid; reserved | pemalu | ရှက်တတ်သော
    - 内気[うちき] な 性格[せいかく] で、 自分[じぶん] から 話[はな]せない。: I am timid by nature and cannot start a conversation.
  仕草:
    - gesture; mannerism | gerak-gerik | အမူအရာ
    - 猫[ねこ] が 顔[かお] を 洗[あら]う 仕草[しぐさ] は かわいい。: The gesture of a cat washing its face is sweet.
  似通う:
    - to be much alike | serupa | ဆင်တူသည်
    - 長[なが]く 暮[く]らす と、 夫婦[ふうふ] の 好[この]み は 似通[にかよ]って くる。: After long years together, a couple's tastes grow alike.
  物腰:
    - demeanour | pembawaan | ပြောဆိုဆက်ဆံဟန်
    - 物腰[ものごし] の 柔[やわ]らかい 医者[いしゃ] で、 安心[あんしん]した。: The doctor's gentle demeanour reassured me.
  憎い:
    - hateful | dibenci | မုန်းစရာ ကောင်းသော
    - 祖母[そぼ] を だました 犯人[はんにん] が 憎[にく]い。: I hate the criminal who cheated my grandmother.
  頭脳:
    - brains; intellect | otak; kecerdasan | ဉာဏ်ရည်
    - 優[すぐ]れた 頭脳[ずのう] を 研究[けんきゅう] に 生[い]かす。: She puts her fine brain to use in research.
kanji:
  壁:
    - wall | dinding | နံရံ
    - A <lying body>, its <mouth> on fire from something <spicy>, cools off on the <soil> by the <wall>.
  窓:
    - window | jendela | ပြတင်းပေါက်
    - Cut a <hole> shaped like a <triangle>, and your <heart> lifts at having a <window>.
  迎:
    - welcome | menyambut | ကြိုဆို
    - A child waits by the <road> with an <upturned face> to <welcome> her father.
  純:
    - pure | murni | သန့်စင်
    - The flag over the <barracks> is woven of white <thread>, perfectly <pure>.
  個:
    - individual | individu | တစ်ခုချင်း
    - A <person> with a <hard> outline, who blends with nobody, is an <individual>.
  甘:
    - sweet | manis | ချို
    - An open mouth with one candy lying across the tongue tastes something <sweet>.
  溶:
    - dissolve | larut | ပျော်ဝင်
    - <Water> can <contain> a lot of sugar if you let it <dissolve>.
  胸:
    - chest | dada | ရင်ဘတ်
    - After <bad luck>, a friend gives you a <hug> under the <moon>, holding you to her <chest>.
  責:
    - blame | menyalahkan | အပြစ်တင်
    - You paid with a <leafy stalk> instead of a <shell>, and now you get the <blame>.
  似:
    - resemble | mirip | တူ
    - <By means of> make-up, one <person> comes to <resemble> another.
  腰:
    - lower back | pinggang | ခါး
    - Work until the <moon> is up, and you will <need> to rest your <lower back>.
  憎:
    - hate | benci | မုန်း
    - A <heart> that <formerly> loved can turn to <hate>.
  脳:
    - brain | otak | ဦးနှောက်
    - Awake under the <moon>, worrying over <bad luck>, you feel <sparks> fly in your <brain>.
grammar:
  kara-shite:
    means: even …, to begin with | dari … saja sudah | ကိုက
    formation: noun + から して
    explain: Picks one basic detail and says that even this shows what the whole is like. It is often critical. It can also give the clue for a guess.
    mistake:
      wrong: 彼[かれ] は 話[はな]す から して 生意気[なまいき] だ。
      right: 彼[かれ] は 話[はな]し方[かた] から して 生意気[なまいき] だ。
      why: から して follows a noun.
    neighbour:
      〜を はじめ: を はじめ heads a list with its chief item; から して offers one telling detail.
    examples:
      - あの 人[ひと] は 身[み]なり <から して> 上品[じょうひん] だ。: Even her dress is refined, to begin with.
      - この 番組[ばんぐみ] は 名前[なまえ] <から して> 下品[げひん] だ。: The very name of this programme is vulgar.
      - 包丁[ほうちょう] の 持[も]ち方[かた] <から して>、 素人[しろうと] ではない。: From the very way he holds the knife, he is no amateur.
    exercises:
      - choose:
          彼[かれ] は あいさつ <から して> 愛想[あいそ] が ない。: Even his greeting is unfriendly, to begin with.
        wrong:
          に 応[こた]えて: This is for meeting a wish.
          を 頼[たよ]り に: This means “relying on”.
      - choose:
          プロ は <道具[どうぐ]> から して 違[ちが]う。: With professionals, the very tools are different.
        wrong:
          道具[どうぐ] の: The noun joins から directly.
          道具[どうぐ] な: な does not come before から して.
      - spot:
          あの 親子[おやこ] は 仕草[しぐさ] <から> して そっくり だ。: That parent and child are alike in their very gestures.
        error: まで
        why: The pattern starts from one detail, so it uses から.
      - order:
          新[あたら]しい 店長[てんちょう] は <声[こえ] / から / して / 温厚[おんこう] だ>。: The new manager's very voice is mild.
  to-iu-ka:
    means: call it … or … | entah dibilang … atau … | လို့ပဲ ပြောရမလား … လို့ပဲ ပြောရမလား
    formation: plain form (nouns and な-adjectives without だ) + という か, twice
    explain: Tries out two descriptions when neither is quite right. An overall comment usually follows. It is conversational and softens a judgement.
    mistake:
      wrong: 純粋[じゅんすい] な という か 単純[たんじゅん] な という か、 すぐ 信[しん]じる。
      right: 純粋[じゅんすい] という か 単純[たんじゅん] という か、 すぐ 信[しん]じる。
      why: Drop な before という.
    neighbour:
      〜という より: という より rejects the first word for a better one; という か leaves both open.
    examples:
      - 純粋[じゅんすい] <という か> 鈍感[どんかん] <という か>、 彼[かれ] には 皮肉[ひにく] が 通[つう]じない。: Call it innocent or insensitive, sarcasm is lost on him.
      - 度胸[どきょう] が ある <という か> 無茶[むちゃ] <という か>、 驚[おどろ]いた よ。: Call it plucky or reckless, I was amazed.
      - 謙虚[けんきょ] <という か> 内気[うちき] <という か>、 全然[ぜんぜん] 前[まえ] に 出[で]ない。: Call it modest or timid, she never puts herself forward.
    exercises:
      - choose:
          気[き]さく という か 図々[ずうずう]しい <という か>、 すぐ 家[いえ] に 来[く]る。: Call it friendly or shameless, he is always coming round.
        wrong:
          という と: This takes up a topic, “speaking of”.
          から して: This follows a noun and picks a detail.
      - choose:
          まじめ という か <用心深[ようじんぶか]い> という か、 三回[さんかい] も 確認[かくにん]する。: Call it diligent or wary, he checks three times.
        wrong:
          用心深[ようじんぶか]く: Use the plain form.
          用心深[ようじんぶか]い だ: An い-adjective never takes だ.
      - type:
          元気[げんき] という か <そそっかしい> という か、 よく 転[ころ]ぶ 子[こ] だ。: Call it lively or scatterbrained, that child is always falling over.
        from: そそっかしくて
        why: Both descriptions are in the plain form.
      - spot:
          強気[つよき] という か 生意気[なまいき] という <か>、 決[けっ]して 謝[あやま]らない。: Call it assertive or cheeky, he never apologises.
        error: を
        why: Both halves end in か.
  tokoro-o-miru-to:
    means: judging from the fact that | melihat bahwa | တာကို ကြည့်ရင်
    formation: plain form + ところ を 見[み]る と
    explain: Gives something you have observed as the basis for a guess. The sentence usually ends in らしい, よう だ or だろう.
    mistake:
      wrong: 笑[わら]って いる ところ を 見[み]る と、 教[おし]えて ください。
      right: 笑[わら]って いる ところ を 見[み]る と、 合格[ごうかく]した らしい。
      why: A guess must follow, not a request.
    neighbour:
      〜こと から: こと から gives the grounds for a name or a conclusion in writing; this pattern is your own guess on the spot.
    examples:
      - 顔[かお] が 赤[あか]い <ところ を 見[み]る と>、 照[て]れて いる らしい。: Judging from his red face, he is embarrassed.
      - 全部[ぜんぶ] 食[た]べた <ところ を 見[み]る と>、 お世辞[せじ] ではない よう だ。: Seeing that she ate it all, it was apparently not flattery.
      - 猫[ねこ] が 甘[あま]える <ところ を 見[み]る と>、 優[やさ]しい 人[ひと] な の だろう。: Judging from how the cat snuggles up to him, he must be kind.
    exercises:
      - choose:
          すぐ 隠[かく]れた <ところ を 見[み]る と>、 人見知[ひとみし]り らしい。: Judging from how quickly she hid, she is shy with strangers.
        wrong:
          ところ で: This means “even if”.
          に して も: This means “even granting that”.
      - choose:
          毎日[まいにち] <練習[れんしゅう]して いる> ところ を 見[み]る と、 本気[ほんき] の よう だ。: Seeing that he practises daily, he seems serious.
        wrong:
          練習[れんしゅう]して: The て-form cannot modify ところ.
          練習[れんしゅう]すれば: A condition is not an observed fact.
      - type:
          返事[へんじ] が <ない> ところ を 見[み]る と、 怒[おこ]って いる の だろう。: Seeing that there is no reply, she must be angry.
        from: ありません
        why: Use the plain form before ところ.
      - order:
          <よく 笑[わら]う / ところ を / 見[み]る / と>、 職場[しょくば] に 溶[と]け込[こ]んだ よう だ。: Judging from how much he laughs, he has fitted in at work.
  nari-ni:
    means: in one's own way | dengan caranya sendiri | ကိုယ့်နည်းကိုယ့်ဟန်နဲ့
    forms: なり
    formation: noun or plain form + なり に (before a noun, なり の)
    explain: Says that someone does what they can within their limits. It is modest about yourself, but rude about a superior, because it implies those limits.
    mistake:
      wrong: 私[わたし] の なり に 考[かんが]えました。
      right: 私[わたし] なり に 考[かんが]えました。
      why: なり attaches directly to the noun.
    neighbour:
      〜らしく: らしく means living up to a type; なり に means doing one's best despite limits.
    examples:
      - 素人[しろうと] <なり に>、 一生懸命[いっしょうけんめい] 作[つく]りました。: Amateur though I am, I made it as well as I could.
      - 子供[こども] には 子供[こども] <なり の> プライド が ある。: Children have their own kind of pride.
      - 無口[むくち] な 父[ちち] も、 父[ちち] <なり に> 心配[しんぱい]して いる。: My taciturn father worries too, in his own way.
    exercises:
      - choose:
          彼[かれ] は 彼[かれ] <なり に> 努力[どりょく]して いる。: He is trying, in his own way.
        wrong:
          ごと に: This means “each”.
          だらけ に: This means “covered in”.
      - choose:
          自分[じぶん] <なり の> 答[こた]え が ほしい。: I want an answer of my own.
        wrong:
          なり を: を cannot link two nouns.
          なり な: なり takes の before a noun.
      - spot:
          新人[しんじん] も 新人[しんじん] なり <に> 工夫[くふう]して いる。: The newcomer is finding ways too, as far as a newcomer can.
        error: が
        why: Before a verb, なり takes に.
      - order:
          これ が <私[わたし] / なり / の / 礼儀[れいぎ] です>。: This is my own way of being courteous.
  buri-manner:
    means: the way someone does | cara; gaya melakukan | လုပ်ပုံကိုင်ပုံ
    forms: ぶり っぷり
    formation: noun or verb stem + ぶり (emphatic っぷり)
    explain: Makes a noun for how someone looks while doing something, as an onlooker judges it. Eating and drinking usually take the livelier っぷり.
    mistake:
      wrong: 彼[かれ] の 働[はたら]く ぶり に 感心[かんしん]した。
      right: 彼[かれ] の 働[はたら]き ぶり に 感心[かんしん]した。
      why: ぶり follows the stem.
    neighbour:
      〜方[かた]: 方[かた] is the method, which can be taught; ぶり is the impression that it makes.
    examples:
      - 仕事[しごと] <ぶり> を 見[み]れば、 人柄[ひとがら] が 分[わ]かる。: You can tell someone's character from the way they work.
      - ケン の 食[た]べ <っぷり> は 見[み]て いて 気持[きも]ち が いい。: The way Ken eats is a pleasure to watch.
      - あの 話[はな]し <ぶり> では、 かなり 自信[じしん] が ある よう だ。: From the way she talks, she seems pretty confident.
    exercises:
      - choose:
          新人[しんじん] の 成長[せいちょう] <ぶり> に 驚[おどろ]いた。: I was amazed at the way the newcomer has grown.
        wrong:
          向[む]き: This means “suited to”.
          がかり: This counts people or time.
      - choose:
          いい <飲[の]み> っぷり です ね。: You certainly drink with gusto.
        wrong:
          飲[の]む: っぷり follows the stem.
          飲[の]んで: The て-form cannot take っぷり.
      - type:
          手紙[てがみ] で 娘[むすめ] の <暮[く]らし> ぶり を 知[し]った。: I learned from the letter how my daughter was living.
        from: 暮[く]らす
        why: Use the stem before ぶり.
      - order:
          <彼女[かのじょ] の / 活躍[かつやく] / ぶり は / すばらしい>。: The way she is performing is wonderful.
passages:
  foreman:
    title: A man of few words | Orang yang irit bicara | စကားနည်းတဲ့ လူ
    lines:
      - ¶ 石川[いしかわ] さん の 第一印象[だいいちいんしょう] は、 よくなかった。: My first impression of Mr Ishikawa was not good.
      - 無口[むくち] で 愛想[あいそ] が なく、 目[め] から して 怖[こわ]かった。: He was taciturn and unfriendly, and his very eyes were frightening.
      - ほか の 人[ひと] には 一度[いちど] しか 言[い]わない 注意[ちゅうい] を、 私[わたし] には 三度[さんど] も 繰[く]り返[かえ]す。: Warnings that he gave others once, he repeated to me three times.
      - 外国人[がいこくじん] に 偏見[へんけん] が あり、 私[わたし] を 見下[みくだ]して いる のだ と 思[おも]った。: I thought he was prejudiced against foreigners and looked down on me.
      - ¶ 工場[こうじょう] を 辞[や]める 日[ひ]、 石川[いしかわ] さん の 机[つくえ] に 古[ふる]い ノート が ある の を 見[み]た。: On the day I left the factory, I saw an old notebook on his desk.
      - 「熱[あつ]い」 「止[と]めろ」 など の 言葉[ことば] が、 ミャンマー の 文字[もじ] で 書[か]いて あった。: Words such as “hot” and “stop” were written in it in Myanmar script.
      - 紙[かみ] が 汚[よご]れて いる ところ を 見[み]る と、 何度[なんど] も 練習[れんしゅう]した らしい。: Judging from the grubby paper, he had practised many times.
      - 聞[き]く と、 昔[むかし]、 日本語[にほんご] の 注意[ちゅうい] が 伝[つた]わらず、 部下[ぶか] に けが を させた こと が ある と 言[い]う。: When I asked, he said that one of his workers had once been hurt because a warning in Japanese had not got through.
      - 用心深[ようじんぶか]い という か 責任感[せきにんかん] が 強[つよ]い という か、 石川[いしかわ] さん なり に 私[わたし] を 守[まも]ろう と して いた のだ。: Call it wariness or a sense of responsibility, he had been trying in his own way to protect me.
      - ¶ 人[ひと] は、 物腰[ものごし] の 柔[やわ]らかい 人[ひと] を すぐ 「いい 人[ひと]」 だ と 考[かんが]える。: People are quick to think that someone with a gentle demeanour is a good person.
      - しかし、 本当[ほんとう] の 人柄[ひとがら] は、 長[なが]く 接[せっ]して、 その 仕事[しごと] ぶり を 見[み]なければ 分[わ]からない。: But you cannot know real character without dealing with someone for a long time and seeing how they work.
      - 先入観[せんにゅうかん] で 相手[あいて] を 見[み]て いた の は、 私[わたし] の ほう だった。: I was the one who had been seeing him through a preconception.
    questions:
      - ask: 石川[いしかわ] さん が 「私[わたし]」 に 注意[ちゅうい] を 繰[く]り返[かえ]した の は なぜ です か。
        right: 言葉[ことば] が 伝[つた]わらず に 事故[じこ] が 起[お]きる の を 恐[おそ]れた から
        wrong:
          - 外国人[がいこくじん] には 仕事[しごと] が できない と 思[おも]って いた から
          - 「私[わたし]」 が 前[まえ] に 工場[こうじょう] で けが を した から
          - 覚[おぼ]えた ばかり の 外国語[がいこくご] を 使[つか]いたかった から
        evidence: 8
      - ask: 「私[わたし]」 が 一番[いちばん] 言[い]いたい こと は 何[なん] です か。
        right: 人柄[ひとがら] は 最初[さいしょ] の 印象[いんしょう] だけ では 分[わ]からない。
        wrong:
          - 物腰[ものごし] の 柔[やわ]らかい 人[ひと] は 信用[しんよう]できない。
          - 上司[じょうし] は 部下[ぶか] の 国[くに] の 言葉[ことば] を 学[まな]ぶ べき だ。
          - 職場[しょくば] では 第一印象[だいいちいんしょう] を よく する べき だ。
        evidence: 11
dialogues:
  newcomer:
    title: What do you make of her? | Menurut Bapak, dia bagaimana? | သူ့ကို ဘယ်လို မြင်လဲ
    scene: care-home
    lines:
      - (ani) 青木[あおき] さん、 新人[しんじん] の こと、 どう 思[おも]います か。 内気[うちき] という か 人見知[ひとみし]り という か、 少[すこ]し 心配[しんぱい] で。: Mr Aoki, what do you think of the new carer? Call it timid or shy, I am a little worried.
      - (aoki) あの 子[こ] は 素質[そしつ] が ある よ。 お世辞[せじ] じゃない。: She has the makings. That is not flattery.
      - (ani) でも、 一見[いっけん]、 愛想[あいそ] が ない でしょう。 ユーモア も あまり ない し。: But at first glance she is not very friendly, is she? Not much humour, either.
      - (aoki) 同[おな]じ 山[やま] の 話[はなし] を 三回[さんかい] して も、 最後[さいご] まで 聞[き]いて くれた。 あの 根気[こんき] が 一番[いちばん] 大事[だいじ] だ。: I told her the same mountain story three times and she heard me out. That perseverance matters most.
      - (ani) 彼女[かのじょ] なり に 頑張[がんば]って いる んです ね。 もっと 話[はな]す ように 注意[ちゅうい]する つもり でした が、 しばらく 様子[ようす] を 見[み]ます。: So she is trying in her own way. I was going to tell her to talk more, but I will wait and see.
      - (aoki) それ が いい。 アニ さん も 最初[さいしょ] は そそっかしかった が、 今[いま] の 働[はたら]き ぶり は 立派[りっぱ] だ。: Good. You were scatterbrained at first, but the way you work now is admirable.
      - (ani) そんなに 褒[ほ]める ところ を 見[み]る と、 何[なに] か ほしい んです ね。: Judging from all this praise, you want something.
      - (aoki) 和菓子[わがし] を もう 一[ひと]つ。 厚[あつ]かましい かな。: One more sweet. Is that presumptuous?
    questions:
      - ask: 男[おとこ]の人[ひと] は、 新人[しんじん] の どこ が いい と 言[い]って います か。
        right: 嫌[いや]がらず に 話[はなし] を 聞[き]く ところ
        wrong:
          - 冗談[じょうだん] で 人[ひと] を 笑[わら]わせる ところ
          - 山[やま] の こと に 詳[くわ]しい ところ
          - 誰[だれ] にも 笑顔[えがお] で 話[はな]す ところ
        evidence: 4
      - ask: 女[おんな]の人[ひと] は 新人[しんじん] に どう 接[せっ]する こと に しました か。
        right: 今[いま] は 何[なに] も 言[い]わず に 見[み]て いる。
        wrong:
          - もっと 話[はな]す ように 注意[ちゅうい]する。
          - 自分[じぶん] の 失敗[しっぱい] を 話[はな]して 聞[き]かせる。
          - 別[べつ] の 仕事[しごと] を 担当[たんとう]させる。
        evidence: 5
checked: 大勢[おおぜい] 何[なん]
