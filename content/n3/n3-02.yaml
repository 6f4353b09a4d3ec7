words:
  住民:
    - local resident | warga | ဒေသခံ; နေထိုင်သူ
    - この マンション の 住民[じゅうみん] は 半分[はんぶん] が 外国人[がいこくじん] です。: Half the residents of this block are foreigners.
  空き缶:
    - empty can | kaleng kosong | သံဘူးခွံ
    - ジュース の 空[あ]き缶[かん] は 洗[あら]って から 捨[す]てて ください。: Please rinse empty juice cans before throwing them away.
  汚れ:
    - dirt; stain | kotoran; noda | အညစ်အကြေး
    - シャツ の 汚[よご]れ が 洗[あら]って も 落[お]ちない。: The dirt on my shirt won't come out in the wash.
  結ぶ:
    - to tie; to knot | mengikat; menyimpulkan tali | ချည်သည်; ထုံးသည်
    - ごみ を 入[い]れたら、袋[ふくろ] の 口[くち] を 結[むす]びます。: Once the rubbish is in, tie the top of the bag.
  臭い:
    - smelly | berbau busuk | နံသော
    - 一週間[いっしゅうかん] 洗[あら]って いない 靴下[くつした] は 臭[くさ]い。: Socks that haven't been washed for a week are smelly.
  地域:
    - region; local area | wilayah; daerah | ဒေသ
    - ごみ の 出[だ]し方[かた] は 地域[ちいき] の 人[ひと] に 聞[き]いて ください。: Ask people in your local area how to put out the rubbish.
  プラスチック:
    - plastic | plastik | ပလတ်စတစ်
    - この コップ は プラスチック だ から、落[お]として も 割[わ]れない。: This cup is plastic, so it won't break if you drop it.
  深夜:
    - late at night | larut malam | ညဉ့်နက်ပိုင်း
    - 深夜[しんや] に 洗濯機[せんたくき] を 使[つか]わないで ください。: Please don't use the washing machine late at night.
  縛る:
    - to bind; to tie up | mengikat erat | တုပ်နှောင်သည်
    - 古[ふる]い 新聞[しんぶん] は ひも で 縛[しば]って 出[だ]します。: Tie up old newspapers with string to put them out.
  勝手:
    - selfish; without asking | seenaknya | ကိုယ့်သဘောနဲ့ကိုယ်
    - 人[ひと] の 自転車[じてんしゃ] を 勝手[かって] に 使[つか]って は いけない。: You must not use someone's bicycle without asking.
  地区:
    - district; zone | distrik; kawasan | ရပ်ကွက်
    - この 町[まち] は 五[いつ]つ の 地区[ちく] に 分[わ]けられて いる。: This town is divided into five districts.
  曜日:
    - day of the week | hari dalam sepekan | ရက်သတ္တပတ်၏ နေ့
    - 曜日[ようび] を 間違[まちが]えて、月曜日[げつようび] に 瓶[びん] を 出[だ]して しまった。: I got the day wrong and put the bottles out on Monday.
  日中:
    - during the day | sepanjang siang | နေ့ခင်းပိုင်း
    - 日中[にっちゅう] は 仕事[しごと] で 留守[るす] な ので、夜[よる] に 来[き]て ください。: I'm out at work during the day, so please come in the evening.
  掃く:
    - to sweep | menyapu | တံမြက်စည်းလှည်းသည်
    - 小野[おの] さん は 毎朝[まいあさ] 玄関[げんかん] の 前[まえ] を 掃[は]いて いる。: Mrs Ono sweeps in front of her door every morning.
  騒がしい:
    - noisy; rowdy | gaduh | ဆူညံပွက်လောရိုက်သော
    - 外[そと] が 騒[さわ]がしい と 思[おも]ったら、祭[まつ]り だった。: I thought it was noisy outside, and it turned out to be a festival.
  苦情:
    - formal complaint | keluhan; pengaduan | တိုင်ကြားချက်
    - ギター の 音[おと] が うるさい と、隣[となり] から 苦情[くじょう] が 来[き]た。: There was a complaint from next door that the guitar was too loud.
  当番:
    - one's turn on duty | giliran piket | အလှည့်ကျတာဝန်
    - 今週[こんしゅう] は 私[わたし] が 掃除[そうじ] の 当番[とうばん] です。: It's my turn to do the cleaning this week.
  物音:
    - a sound of something | bunyi sesuatu | လှုပ်ရှားသံ
    - 誰[だれ] も いない はず の 台所[だいどころ] で 物音[ものおと] が した。: There was a sound in the kitchen, which should have been empty.
  干す:
    - to hang out to dry | menjemur | လှန်းသည်
    - 天気[てんき] が いい から、ベランダ に 布団[ふとん] を 干[ほ]そう。: It's a fine day, so let's air the futon on the balcony.
  当たり前:
    - only natural; obvious | wajar; sudah semestinya | ဖြစ်ရိုးဖြစ်စဉ်
    - 借[か]りた 物[もの] を 返[かえ]す の は 当[あ]たり前[まえ] だ。: It is only natural to return what you borrow.
  文句:
    - grumble | gerutuan; omelan | ညည်းညူစကား
    - 文句[もんく] ばかり 言[い]わないで、少[すこ]し は 手伝[てつだ]って よ。: Stop grumbling and help a bit.
  掲示板:
    - notice board | papan pengumuman | ကြော်ငြာသင်ပုန်း
    - 入[い]り口[ぐち] の 掲示板[けいじばん] に 祭[まつ]り の 案内[あんない] が 貼[は]って ある。: A notice about the festival is on the board at the entrance.
  お互い:
    - each other | satu sama lain | အချင်းချင်း
    - 隣[となり] に 住[す]んで いる のに、お互[たが]い の 名前[なまえ] を 知[し]らない。: We live next door, yet we don't know each other's names.
  たまる:
    - to pile up | menumpuk | စုပုံလာသည်
    - 忙[いそが]しくて、部屋[へや] に ごみ が たまって しまった。: I've been busy, and rubbish has piled up in my room.
  平気:
    - unbothered; fine | tidak terganggu; cuek | ဘာမှမဖြစ်သော
    - 北海道[ほっかいどう] の 出身[しゅっしん] な ので、寒[さむ]さ は 平気[へいき] です。: I'm from Hokkaido, so the cold doesn't bother me.
  マナー:
    - manners | tata krama | ကျင့်ဝတ်; အမူအကျင့်
    - 電車[でんしゃ] の 中[なか] では マナー を 守[まも]りましょう。: Mind your manners on the train.
  協力:
    - cooperation | kerja sama | ပူးပေါင်းဆောင်ရွက်ခြင်း
    - みんな で 協力[きょうりょく]して、公園[こうえん] を きれい に した。: We all worked together to clean up the park.
  うわさ:
    - rumour | desas-desus; gosip | ကောလာဟလ
    - あの 店[みせ] が なくなる という うわさ は 本当[ほんとう] です か。: Is the rumour true that that shop is going?
  散らかす:
    - to make a mess of | membuat berantakan | ရှုပ်ပွအောင်လုပ်သည်
    - 子供[こども] が おもちゃ で 部屋[へや] を 散[ち]らかした。: The children made a mess of the room with their toys.
  きちんと:
    - properly; neatly | dengan rapi; dengan benar | စနစ်တကျ
    - 脱[ぬ]いだ 靴[くつ] は きちんと 並[なら]べて ください。: Please line up your shoes neatly when you take them off.
  資源:
    - resources | sumber daya | အရင်းအမြစ်
    - 瓶[びん] や 缶[かん] は ごみ ではなく、大切[たいせつ] な 資源[しげん] です。: Bottles and cans are not rubbish but valuable resources.
  洗剤:
    - detergent | detergen | ဆပ်ပြာမှုန့်; ဆပ်ပြာရည်
    - 洗剤[せんざい] を 入[い]れないで 洗濯[せんたく]して しまった。: I did the washing without putting in any detergent.
  付き合い:
    - social ties | pergaulan | ပေါင်းသင်းဆက်ဆံရေး
    - 都会[とかい] では 近所[きんじょ] との 付[つ]き合[あ]い が 少[すく]ない。: In the city, people have few ties with their neighbours.
  響く:
    - to echo; to carry | bergema | ပဲ့တင်ထပ်သည်
    - 夜[よる] は 廊下[ろうか] に 声[こえ] が よく 響[ひび]く。: Voices really carry in the corridor at night.
  つい:
    - without meaning to | tanpa sadar | စိတ်မထိန်းနိုင်ဘဲ
    - 安[やす]い と、要[い]らない 物[もの] も つい 買[か]って しまう。: When things are cheap, I can't help buying what I don't need.
  分別:
    - sorting (of rubbish) | pemilahan sampah | အမှိုက်ခွဲခြားခြင်း
    - 日本[にほん] は ごみ の 分別[ぶんべつ] が 細[こま]かい。: Rubbish sorting in Japan is very detailed.
  ほうき:
    - broom | sapu | တံမြက်စည်း
    - 庭[にわ] に 落[お]ちた 葉[は] を ほうき で 集[あつ]めた。: I gathered the fallen leaves in the garden with a broom.
  年末:
    - end of the year | akhir tahun | နှစ်ကုန်
    - 正月[しょうがつ] を 迎[むか]える ため に、年末[ねんまつ] に 家[いえ] を 掃除[そうじ]する。: We clean the house at the end of the year, ready for New Year.
  ほえる:
    - to bark | menggonggong | ဟောင်သည်
    - 隣[となり] の 犬[いぬ] は 知[し]らない 人[ひと] に よく ほえる。: The dog next door often barks at strangers.
  わざわざ:
    - going to the trouble | repot-repot | တကူးတက
    - 雨[あめ] の 中[なか]、わざわざ 届[とど]けて くれて ありがとう。: Thank you for going to the trouble of bringing it in the rain.
  収集:
    - regular collection | pengumpulan | စုဆောင်းသိမ်းယူခြင်း
    - 正月[しょうがつ] の 三日[みっか] までは、ごみ の 収集[しゅうしゅう] が ありません。: There is no rubbish collection until after 3 January.
  雑巾:
    - cleaning cloth | kain lap | ကြမ်းတိုက်အဝတ်
    - ぬれた 雑巾[ぞうきん] で 床[ゆか] を 拭[ふ]いた。: I wiped the floor with a wet cloth.
  ひも:
    - string; cord | tali | ကြိုး
    - 靴[くつ] の ひも を 踏[ふ]んで 転[ころ]んだ。: I stepped on my shoelace and fell over.
  見かける:
    - to happen to see | kebetulan melihat | အမှတ်မထင် တွေ့မိသည်
    - 最近[さいきん]、この 辺[へん] で 白[しろ]い ねこ を よく 見[み]かける。: I often see a white cat around here these days.
  めったに:
    - rarely (with a negative) | jarang sekali | ရှားရှားပါးပါးသာ
    - 静岡[しずおか] の 町[まち] では 雪[ゆき] は めったに 降[ふ]らない。: It rarely snows in the city of Shizuoka.
  回収:
    - taking back; pick-up | pengambilan kembali | ပြန်လည်သိမ်းယူခြင်း
    - 使[つか]い終[お]わった 電池[でんち] は この 店[みせ] で 回収[かいしゅう]して います。: This shop takes back used batteries.
  バケツ:
    - bucket | ember | ရေပုံး
    - バケツ に 水[みず] を 入[い]れて 庭[にわ] へ 運[はこ]んだ。: I filled a bucket with water and carried it to the garden.
  分ける:
    - to divide; to separate | membagi; memisahkan | ခွဲသည်
    - ケーキ を 四[よっ]つ に 分[わ]けて 食[た]べた。: We divided the cake into four and ate it.
  声をかける:
    - to call out to | menyapa; menegur | လှမ်းခေါ်ပြောသည်
    - 困[こま]って いる 人[ひと] が いた ので、声[こえ]をかけた。: Someone was in difficulty, so I called out to them.
  しょっちゅう:
    - all the time | sering sekali | ခဏခဏ
    - ケン さん は しょっちゅう かぎ を なくす。: Ken loses his keys all the time.
  生ごみ:
    - kitchen waste | sampah dapur | မီးဖိုချောင်အမှိုက်
    - 夏[なつ] は 台所[だいどころ] の 生[なま]ごみ が すぐ 臭[くさ]く なる。: In summer, kitchen waste soon starts to smell.
  ほこり:
    - dust | debu | ဖုန်
    - テレビ の 後[うし]ろ に ほこり が たまって いる。: Dust has built up behind the television.
  燃やす:
    - to burn something | membakar | မီးရှို့သည်
    - 庭[にわ] で ごみ を 燃[も]やす の は 禁止[きんし]されて います。: Burning rubbish in the garden is prohibited.
  近づく:
    - to approach | mendekat | နီးကပ်လာသည်
    - 台風[たいふう] が 近[ちか]づいて いる から、自転車[じてんしゃ] を 中[なか] に 入[い]れよう。: A typhoon is approaching, so let's bring the bicycles in.
  こっそり:
    - secretly; on the sly | diam-diam | တိတ်တဆိတ်
    - 誰[だれ] にも 見[み]られない ように、こっそり 部屋[へや] を 出[で]た。: I slipped out of the room so that no one would see me.
kanji:
  結:
    - tie | mengikat | ချည်
    - At the shrine you take a red <thread> for <good luck> and <tie> it to a branch.
  深:
    - deep | dalam | နက်
    - The <water> is a <cover> over your <legs>, then over a whole <tree>. It is that <deep>.
  勝:
    - win | menang | အနိုင်ရ
    - Under the <moon>, a <husband> wearing a beetle's <feelers> wrestles with all his <power> to <win>.
  苦:
    - bitter; suffering | pahit; derita | ခါး; ဒုက္ခ
    - Chew <grass> that has grown <old> and you will find it <bitter>.
  番:
    - number; turn | nomor; giliran | နံပါတ်; အလှည့်
    - An <animal track> crosses the <rice field>, so the farmers keep watch in turn, each by his <number>.
  示:
    - show | menunjukkan | ပြ
    - A child holds up <two> <small> fingers to <show> her age.
  板:
    - board | papan | ပျဉ်ပြား
    - The <tree> tries to <oppose> the saw, but ends up as a <board>.
  平:
    - flat | datar | ပြန့်
    - On the <dry> lake bed an ant's <feelers> find not one bump. It is perfectly <flat>.
  協:
    - cooperate | bekerja sama | ပူးပေါင်း
    - When <ten> neighbours add <power> to <power> to <power>, they <cooperate>.
  散:
    - scatter | berserakan | ပြန့်ကျဲ
    - Hit the dry <grass> just <one> time with a <cane>, and under the <moon> its seeds <scatter>.
  付:
    - attach | menempel | ကပ်
    - A <person> leans in to within an <inch> of your collar to <attach> a name badge.
  末:
    - end | ujung | အဆုံး
    - <one> long stroke across the top of a <tree> marks where the branches <end>.
grammar:
  ppanashi:
    means: left as it is; nonstop | dibiarkan begitu saja; terus-menerus | ဒီအတိုင်း ပစ်ထား; တောက်လျှောက်
    forms: っぱなし
    formation: ます stem + っぱなし
    explain: っぱなし says that someone did something and failed to do the next step, such as closing or switching off. It is conversational and usually a complaint. With verbs like 立[た]つ it means doing something without a break.
    mistake:
      wrong: 電気[でんき] を つけた っぱなし で 寝[ね]て しまった。
      right: 電気[でんき] を つけ っぱなし で 寝[ね]て しまった。
      why: っぱなし joins the ます stem, not the た form.
    neighbour:
      〜た まま: まま neutrally says that a state continues. っぱなし adds that it should not have been left so.
    examples:
      - 水[みず] を 出[だ]し <っぱなし> に しないで ください。: Please don't leave the water running.
      - 弟[おとうと] は いつも 服[ふく] を 脱[ぬ]ぎ <っぱなし> だ。: My brother always leaves his clothes where he took them off.
      - 朝[あさ] から 立[た]ち <っぱなし> で、足[あし] が 痛[いた]い。: I've been on my feet since morning and my legs hurt.
    exercises:
      - choose:
          窓[まど] を <開[あ]け> っぱなし で 出[で]かけた。: I went out and left the window open.
        wrong:
          開[あ]けた: The た form goes with まま, not っぱなし.
          開[あ]けて: っぱなし takes the stem, not the て form.
      - choose:
          図書館[としょかん] の 本[ほん] を 借[か]り <っぱなし> だ。: I borrowed a library book and have never taken it back.
        wrong:
          まま: まま needs the た form before it.
          ながら: ながら joins two actions done at once.
      - type:
          廊下[ろうか] に 荷物[にもつ] を <置[お]きっぱなし> に しないで。: Don't leave your things lying in the corridor.
        from: 置[お]く
        also: おいたまま
        why: Add っぱなし to the stem 置[お]き.
      - spot:
          テレビ が <つけ> っぱなし です よ。: The television has been left on.
        error: つける
        why: っぱなし follows the stem, not the dictionary form.
  tabi-ni:
    means: every time | setiap kali | တိုင်း; အကြိမ်တိုင်း
    forms: たびに
    formation: dictionary form, or noun + の → + たびに
    explain: たびに says that the same thing happens on every occasion. It is for things worth remarking on, not plain routines such as washing every morning. The verb before it stays in the dictionary form even when you talk about the past.
    mistake:
      wrong: 国[くに] へ 帰[かえ]った たびに、お土産[みやげ] を 買[か]います。
      right: 国[くに] へ 帰[かえ]る たびに、お土産[みやげ] を 買[か]います。
      why: たびに follows the dictionary form.
    neighbour:
      〜と、〜: と gives an automatic result. たびに stresses that it happens again each time.
    examples:
      - 小野[おの] さん は 会[あ]う <たびに> 野菜[やさい] を くれる。: Mrs Ono gives me vegetables every time we meet.
      - 電車[でんしゃ] が 通[とお]る <たびに>、窓[まど] が 揺[ゆ]れる。: Every time a train passes, the windows shake.
      - 引[ひ]っ越[こ]し の <たびに>、荷物[にもつ] が 増[ふ]えて いく。: With every move I have more things.
    exercises:
      - choose:
          この 歌[うた] を 聞[き]く <たびに>、母[はは] を 思[おも]い出[だ]す。: Every time I hear this song, I remember my mother.
        wrong:
          わりに: わりに marks a result that is out of proportion.
          代[か]わり に: 代[か]わり に means "instead of".
      - choose:
          旅行[りょこう] <の> たびに かばん を 買[か]って しまう。: I end up buying a bag on every trip.
        wrong:
          な: 旅行[りょこう] is a noun, so it takes の.
          を: を cannot link a noun to たびに.
      - type:
          雨[あめ] が <降[ふ]る> たびに、この 道[みち] は 川[かわ] の ように なった。: Every time it rained, this road became like a river.
        from: 降[ふ]ります
        why: Use the dictionary form, even about the past.
      - order:
          <人[ひと] が / 通[とお]る / たびに>、あの 犬[いぬ] は ほえる。: That dog barks every time someone passes.
  koto-ni-natte-iru:
    means: it is the rule or arrangement that | sudah menjadi aturan bahwa | လို့ သတ်မှတ်ထားတယ်
    formation: dictionary form or ない form + こと に なって いる
    explain: This states a rule, custom or arrangement without saying who made it. That makes it a gentle way to tell someone what they must or must not do.
    mistake:
      wrong: この 寮[りょう] では、夜[よる] は 洗濯[せんたく]しない こと が なって います。
      right: この 寮[りょう] では、夜[よる] は 洗濯[せんたく]しない こと に なって います。
      why: The particle before なる is に.
    neighbour:
      〜こと に なる: こと に なった reports a new decision. こと に なって いる describes one that is in force.
    examples:
      - ごみ は 朝[あさ] 八時[はちじ] までに 出[だ]す <こと に なって います>。: Rubbish is to be put out by eight in the morning.
      - この アパート では 犬[いぬ] を 飼[か]えない <こと に なって いる>。: The rule is that you can't keep dogs in these flats.
      - 三時[さんじ] に 大家[おおや] さん と 会[あ]う <こと に なって います>。: I am due to meet the landlord at three.
    exercises:
      - choose:
          規則[きそく] で、自転車[じてんしゃ] は 裏[うら] に 止[と]める こと に <なって います>。: Under the rules, bicycles are to be parked at the back.
        wrong:
          あります: こと に あります is not a pattern.
          できます: できます follows こと が and means "can".
      - choose:
          休[やす]む 時[とき] は 電話[でんわ]する <こと> に なって いる。: We are supposed to phone when we take a day off.
        wrong:
          の: の cannot replace こと in this pattern.
          もの: もの に なる means "become a thing".
      - order:
          ここ では <靴[くつ] を / 脱[ぬ]ぐ / こと に / なって います>。: You are expected to take off your shoes here.
      - type:
          廊下[ろうか] には 物[もの] を <置[お]かない> こと に なって います。: The rule is not to put things in the corridor.
        from: 置[お]く
        also: おけない おいてはいけない
        why: A rule against something uses the ない form.
  sei-de:
    means: because of (blame) | gara-gara | ကြောင့် (အပြစ်တင်)
    forms: せいで せい せいか
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + せいで
    explain: せいで names the cause of a bad result and puts the blame on it. A sentence can also end in せい だ. It is not followed by a request or a plan.
    mistake:
      wrong: 先生[せんせい] の せいで 合格[ごうかく]できました。ありがとうございます。
      right: 先生[せんせい] の おかげ で 合格[ごうかく]できました。ありがとうございます。
      why: せいで blames the teacher. Thanks need おかげ で.
    neighbour:
      〜の ため: の ため gives a cause neutrally, as in notices. せいで shows that you are annoyed.
    examples:
      - 隣[となり] の 音楽[おんがく] の <せいで>、全然[ぜんぜん] 眠[ねむ]れなかった。: Because of the music next door, I couldn't sleep at all.
      - 寝坊[ねぼう]した <せいで>、ごみ が 出[だ]せなかった。: Because I overslept, I couldn't put out the rubbish.
      - 壁[かべ] が 薄[うす]い <せいで>、電話[でんわ] の 声[こえ] まで 聞[き]こえる。: Because the walls are thin, I can even hear their phone calls.
    exercises:
      - choose:
          雨[あめ] の <せいで>、楽[たの]しみ に して いた 祭[まつ]り が 中止[ちゅうし] に なった。: The festival I was looking forward to was cancelled because of the rain.
        wrong:
          わりに: わりに means "considering", and gives no cause.
          代[か]わり に: 代[か]わり に means "instead of".
      - choose:
          風邪[かぜ] <の> せいで 声[こえ] が 出[で]ない。: I've lost my voice because of a cold.
        wrong:
          だ: だ never comes before せいで.
          で: A noun is linked to せいで with の.
      - type:
          ゆうべ <食[た]べすぎた> せいで、おなか が 痛[いた]い。: My stomach hurts because I ate too much last night.
        from: 食[た]べすぎる
        why: The cause is over, so use the た form.
      - order:
          <道[みち] が / 混[こ]んで / いた / せいで>、遅刻[ちこく]した。: I was late because the roads were busy.
  okage-de:
    means: thanks to | berkat | ကျေးဇူးကြောင့်
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + おかげ で
    explain: おかげ で names the cause of a good result, with gratitude. It often follows て くれた or て もらった. Used of a bad result, it sounds sarcastic.
    mistake:
      wrong: 友達[ともだち] おかげ で、いい 部屋[へや] が 見[み]つかった。
      right: 友達[ともだち] の おかげ で、いい 部屋[へや] が 見[み]つかった。
      why: A noun needs の before おかげ.
    neighbour:
      〜せいで: せいで blames a cause. おかげ で thanks it.
    examples:
      - 皆[みな]さん の <おかげ で>、町[まち] が きれい に なりました。: Thanks to you all, the town is clean.
      - ミン さん が 教[おし]えて くれた <おかげ で>、ごみ の 出[だ]し方[かた] が 分[わ]かった。: Thanks to Min's explanation, I understood how to put out the rubbish.
      - 部屋[へや] が 静[しず]か な <おかげ で>、よく 眠[ねむ]れます。: Thanks to the quiet room, I sleep well.
    exercises:
      - choose:
          薬[くすり] の <おかげ で>、すっかり 元気[げんき] に なりました。: Thanks to the medicine, I am completely well.
        wrong:
          せいで: せいで blames, and getting well is good.
          たびに: たびに means "every time".
      - choose:
          手伝[てつだ]って <くれた> おかげ で、早[はや]く 終[お]わった よ。: Thanks to your help, I finished early.
        wrong:
          くれて: おかげ follows a plain form, not the て form.
          ください: A request cannot come before おかげ.
      - order:
          <近所[きんじょ] の / 人[ひと] の / おかげ で>、ねこ が 見[み]つかった。: Thanks to a neighbour, the cat was found.
      - spot:
          あなた の <おかげ> で 助[たす]かりました。本当[ほんとう] に ありがとう。: You saved me. Thank you so much.
        error: せい
        why: せい would blame the person you are thanking.
passages:
  rubbish-notice:
    title: A notice from the landlady | Pengumuman dari ibu kos | အိမ်ရှင်ရဲ့ အသိပေးစာ
    lines:
      - ¶ 住民[じゅうみん] の 皆[みな]さん へ: To all residents
      - ¶ 最近[さいきん]、深夜[しんや] に ごみ を 出[だ]す 人[ひと] が います。: Recently someone has been putting rubbish out late at night.
      - 朝[あさ] まで 置[お]き っぱなし の 生[なま]ごみ を 鳥[とり] が 散[ち]らかす せいで、「道[みち] が 臭[くさ]い」 と 近所[きんじょ] から 苦情[くじょう] が 来[き]ました。: Birds scatter the kitchen waste left out until morning, and the neighbours have complained that the street smells.
      - この 地区[ちく] では、ごみ は 収集[しゅうしゅう] の 日[ひ] の 朝[あさ]、六時[ろくじ] から 八時[はちじ] の 間[あいだ] に 出[だ]す こと に なって います。: In this district, rubbish is to be put out between six and eight on the morning of collection.
      - ¶ 生[なま]ごみ は 月曜日[げつようび] と 木曜日[もくようび]、プラスチック は 火曜日[かようび] です。: Kitchen waste is on Mondays and Thursdays, and plastic on Tuesdays.
      - 空[あ]き缶[かん] と 段[だん]ボール は 金曜日[きんようび] で、段[だん]ボール は ひも で 縛[しば]って ください。: Cans and cardboard are on Fridays; please tie cardboard with string.
      - ただし、雨[あめ] の 日[ひ] は 段[だん]ボール を 回収[かいしゅう]しない ので、次[つぎ] の 金曜日[きんようび] まで 部屋[へや] に 置[お]いて ください。: However, cardboard is not picked up on rainy days, so please keep it in your room until the next Friday.
      - ¶ 夜勤[やきん] で 朝[あさ] に 出[だ]せない 方[かた] は、前[まえ] の 日[ひ] に 私[わたし] に 声[こえ]をかけて ください。: If you can't put it out in the morning because of a night shift, please have a word with me the day before.
      - 庭[にわ] の バケツ で 預[あず]かって、代[か]わり に 出[だ]して おきます。: I will keep it in the bucket in my garden and put it out for you.
      - また、掃除[そうじ] の 当番[とうばん] は 掲示板[けいじばん] に 貼[は]って ある ので、確[たし]かめて おいて ください。: Also, the cleaning rota is on the notice board, so please check it.
      - お互[たが]い に 気持[きも]ち よく 暮[く]らせる ように、ご 協力[きょうりょく] を お願[ねが]いします。: Please cooperate so that we can all live pleasantly together.
      - ¶ 大家[おおや] 小野[おの]: Ono, landlady
    questions:
      - ask: 近所[きんじょ] の 人[ひと] は 何[なに] に 困[こま]って います か。
        right: 道[みち] の ごみ の におい
        wrong:
          - 深夜[しんや] の 大[おお]きな 物音[ものおと]
          - 朝[あさ] 早[はや]く 鳴[な]く 鳥[とり] の 声[こえ]
          - 雨[あめ] に ぬれた 段[だん]ボール
        evidence: 3
      - ask: 雨[あめ] の 金曜日[きんようび] に 出[だ]せる 物[もの] は どれ です か。
        right: 空[あ]き缶[かん]
        wrong:
          - 段[だん]ボール
          - プラスチック
          - 生[なま]ごみ
        evidence: 7
      - ask: 木曜日[もくようび] の 朝[あさ] に 仕事[しごと] で 家[いえ] に いない 人[ひと] は、生[なま]ごみ を どう すれば いい です か。
        right: 水曜日[すいようび] に 大家[おおや] さん に 頼[たの]む
        wrong:
          - 水曜日[すいようび] の 深夜[しんや] に 道[みち] に 出[だ]す
          - 木曜日[もくようび] の 日中[にっちゅう] に 大家[おおや] さん に 渡[わた]す
          - 金曜日[きんようび] に 空[あ]き缶[かん] と 一緒[いっしょ]に 出[だ]す
        evidence: 8
dialogues:
  night-noise:
    title: The noise in the night | Bunyi di tengah malam | ညဘက်က အသံ
    scene: home
    lines:
      - (ono) ミン さん、ちょっと いい？ 下[した] の 部屋[へや] の 人[ひと] から、深夜[しんや] に 物音[ものおと] が する と 言[い]われた の。: Min, have you got a moment? The person below you says there are noises late at night.
      - (min) えっ、僕[ぼく] の 部屋[へや] です か。今週[こんしゅう] は ずっと 夜勤[やきん] で、夜[よる] は いません よ。: What, from my room? I'm on nights all this week, so I'm not there.
      - (ono) 変[へん] ね。何[なに]か が 落[お]ちる 音[おと] が 響[ひび]く そう よ。: That's odd. Apparently you can hear things falling.
      - (min) あ、朝[あさ] 帰[かえ]る たびに、空[あ]き缶[かん] が 床[ゆか] に 落[お]ちて いる んです。地震[じしん] の せい だ と 思[おも]って いました。: Oh, every morning when I get back, there are empty cans on the floor. I put it down to earthquakes.
      - (ono) 窓[まど] は きちんと 閉[し]めて いる？: Are you shutting the window properly?
      - (min) いいえ、部屋[へや] に 服[ふく] を 干[ほ]して いる ので、少[すこ]し 開[あ]け っぱなし です。: No, I'm drying clothes indoors, so I leave it open a little.
      - (ono) あら。その 空[あ]き缶[かん]、魚[さかな] の 缶[かん] じゃない？: Oh dear. Those wouldn't be fish cans, would they?
      - (min) はい。どうして 分[わ]かる んです か。: Yes. How did you know?
      - (ono) うち の モチ が、最近[さいきん] 夜[よる] に こっそり 出[で]かけて、魚[さかな] の におい を させて 帰[かえ]って くる の よ。ごめんなさい ね。: Lately my Mochi has been sneaking out at night and coming home smelling of fish. I am sorry.
      - (min) いいえ。今晩[こんばん] から 窓[まど] を 閉[し]めて 出[で]かけます。: Not at all. From tonight I'll shut the window when I go out.
    questions:
      - ask: 物音[ものおと] の 原因[げんいん] は 何[なん] だった よう です か。
        right: 部屋[へや] に 入[はい]った ねこ
        wrong:
          - 夜中[よなか] に 起[お]きた 地震[じしん]
          - 窓[まど] から 入[はい]った 風[かぜ]
          - 夜勤[やきん] から 帰[かえ]った ミン さん
        evidence: 9
      - ask: ミン さん は 今晩[こんばん] から どう します か。
        right: 窓[まど] を 閉[し]めて おく
        wrong:
          - 服[ふく] を 外[そと] に 干[ほ]す
          - 空[あ]き缶[かん] を 洗[あら]って おく
          - 仕事[しごと] から 早[はや]く 帰[かえ]る
        evidence: 10
checked: 一週間[いっしゅうかん] 分別[ぶんべつ] 八時[はちじ] 間[あいだ] 方[かた] 何[なん]
